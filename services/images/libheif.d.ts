declare module "libheif-js/libheif-wasm/libheif-bundle.mjs" {
	type HeifImage = {
		is_primary(): boolean;
		get_width(): number;
		get_height(): number;
		display(into: ImageData, done: (decoded: ImageData | null) => void): void;
	};

	export default function createLibheif(): {
		HeifDecoder: new () => { decode(file: Uint8Array): HeifImage[] };
	};
}
