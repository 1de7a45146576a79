import { plausibility } from "./plausibility";

test.each([
	"Visitors must report to the reception desk.",
	"DANGER DEEP WATER",
	"Crème brûlée €6.50",
	"Total 1,204.00 on 12/03/2026 at 14:05",
	"It's a well-kept garden",
])("%s looks like words", (text) => {
	expect(plausibility(text).share).toBeGreaterThan(0.7);
});

test.each([
	"'ysap uoijdaoaJ ay} o} yodaJ jsnw sJO}ISIA",
	"H3LVM d33G H39NVG",
	"0S'9€ aa|nJq awaJD",
	"|| -- ~ l1I ][",
	"",
])("%p does not", (text) => {
	expect(plausibility(text).share).toBeLessThan(0.3);
});
