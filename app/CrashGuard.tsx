import { Component, type ReactNode } from "react";
import { Pill } from "@/components/ui/buttons";
import { EmptyState } from "@/components/ui/EmptyState";
import { Frame } from "@/components/ui/Frame";
import { CircleAlert } from "@/components/ui/icons";
import { t } from "@/config/i18n";
import { logError } from "@/services/logger";

/** Catches a screen's render error. A draft lives outside the screen, so Retry brings it back. */
export class CrashGuard extends Component<
	{ onHome(): void; children: ReactNode },
	{ crashed: boolean }
> {
	state = { crashed: false };

	static getDerivedStateFromError() {
		return { crashed: true };
	}

	componentDidCatch(error: unknown) {
		logError("render a screen", error);
	}

	render() {
		if (!this.state.crashed) return this.props.children;
		return (
			<Frame>
				<EmptyState
					icon={CircleAlert}
					title={t("failure.screen")}
					body={t("failure.screenHelp")}
				>
					<Pill
						label={t("action.retry")}
						onPress={() => this.setState({ crashed: false })}
					/>
					<Pill
						fill="quiet"
						label={t("action.home")}
						onPress={this.props.onHome}
					/>
				</EmptyState>
			</Frame>
		);
	}
}
