/** Stands for print that is not Latin, or is upside down. */
export const UNREADABLE = "\ufffd";

const ASCII = Array.from({ length: 95 }, (_, at) =>
	String.fromCharCode(32 + at),
);

export const ACCENTED_LETTERS =
	"àáâãäåæçèéêëìíîïñòóôõöøùúûüýßœăąćčďęěğıłńňőřśşšťůűźżž" +
	"ÀÁÂÃÄÅÆÇÈÉÊËÍÎÑÓÔÕÖØÚÜŒČŁŘŚŞŠŻŽ";

/** The recognizer's classes, starting with CTC's blank. A change here needs new training. */
export const ALPHABET = [
	"",
	UNREADABLE,
	...ASCII,
	...ACCENTED_LETTERS,
	..."£€¥¢§©®™°±×÷µ²³¼½¾⅓⅔⅛«»¿¡•·—≤≥",
];
