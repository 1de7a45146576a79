import { create } from "zustand";
import { system } from "@/services/system/system";

export type Question = {
	title: string;
	body?: string;
	/** Scanned text to show in full. */
	quote?: string;
	yes: string;
	no?: string;
	destructive?: boolean;
};

type Feedback = {
	notice: string | null;
	question: (Question & { answer(yes: boolean): void }) | null;
};

export const useFeedback = create<Feedback>(() => ({
	notice: null,
	question: null,
}));

let noticeTimer: ReturnType<typeof setTimeout> | undefined;

export function notify(notice: string): void {
	useFeedback.setState({ notice });
	system.announce(notice);
	clearTimeout(noticeTimer);
	noticeTimer = setTimeout(
		() => useFeedback.setState({ notice: null }),
		1800 + 60 * notice.length,
	);
}

export function ask(question: Question): Promise<boolean> {
	useFeedback.getState().question?.answer(false);
	return new Promise((resolve) => {
		const answer = (yes: boolean) => {
			useFeedback.setState({ question: null });
			resolve(yes);
		};
		useFeedback.setState({ question: { ...question, answer } });
	});
}
