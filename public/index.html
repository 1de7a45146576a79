<!DOCTYPE html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta
			http-equiv="Content-Security-Policy"
			content="default-src 'self'; script-src 'self' 'wasm-unsafe-eval'; style-src 'self' 'unsafe-inline'; img-src 'self' blob: data:; media-src 'self' blob:; base-uri 'self'; form-action 'none'"
		/>
		<meta
			name="viewport"
			content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
		/>
		<meta name="color-scheme" content="dark" />
		<title>%WEB_TITLE%</title>
		<link rel="manifest" href="manifest.webmanifest" />
		<link rel="apple-touch-icon" href="icon-192.png" />
		<style id="expo-reset">
			html,
			body {
				height: 100%;
				background: #020617;
				color: #fff;
			}
			body {
				overflow: hidden;
			}
			#root {
				display: flex;
				height: 100%;
				flex: 1;
			}
			#spoken {
				position: fixed;
				top: 0;
				clip-path: inset(50%);
			}
			textarea {
				field-sizing: content;
			}
			/* The id outranks react-native-web's classes. */
			#root :focus-visible,
			:focus-visible {
				outline: 2px solid #8ec5ff;
				outline-offset: 2px;
			}
		</style>
	</head>
	<body>
		<noscript>Multi Mode Scanner needs JavaScript.</noscript>
		<div id="root"></div>
		<div id="spoken" aria-live="polite"></div>
	</body>
</html>
