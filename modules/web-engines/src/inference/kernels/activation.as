// AssemblyScript. Tensors are float32, with the channels of one pixel side by side.

/** In the order of ACTIVATIONS in model.ts. */
export enum Activation {
	None,
	Relu,
	Gate,
	HardSwish,
	Swish,
}

/** e^x to about 1e-5, as a power of two split into its exponent bits and a polynomial. */
@inline
export function exponential(x: v128): v128 {
	const power = f32x4.mul(clamp(x, -40, 40), f32x4.splat(Mathf.LOG2E));
	const whole = f32x4.nearest(power);
	const rest = f32x4.sub(power, whole);
	let sum = f32x4.splat(0.00133336);
	sum = f32x4.add(f32x4.mul(sum, rest), f32x4.splat(0.00961813));
	sum = f32x4.add(f32x4.mul(sum, rest), f32x4.splat(0.05550411));
	sum = f32x4.add(f32x4.mul(sum, rest), f32x4.splat(0.24022651));
	sum = f32x4.add(f32x4.mul(sum, rest), f32x4.splat(0.69314718));
	sum = f32x4.add(f32x4.mul(sum, rest), f32x4.splat(1));
	return i32x4.add(sum, i32x4.shl(rounded(whole), 23));
}

/** Adding 1.5 × 2^23 leaves the integer in the low bits, far faster than a saturating cast. */
@inline
export function rounded(x: v128): v128 {
	const magic = f32x4.splat(12582912);
	return i32x4.sub(f32x4.add(x, magic), magic);
}

@inline
export function largestLane(x: v128): f32 {
	const pairs = f32x4.pmax(x, f32x4.shuffle(x, x, 2, 3, 0, 1));
	return f32x4.extract_lane(f32x4.pmax(pairs, f32x4.shuffle(x, pairs, 5, 4, 7, 6)), 0);
}

@inline
export function sumOfLanes(x: v128): f32 {
	const pairs = f32x4.add(x, f32x4.shuffle(x, x, 2, 3, 0, 1));
	return f32x4.extract_lane(pairs, 0) + f32x4.extract_lane(pairs, 1);
}

@inline
function clamp(x: v128, low: f32, high: f32): v128 {
	return f32x4.pmin(f32x4.pmax(x, f32x4.splat(low)), f32x4.splat(high));
}

/** In memory, since V8 builds a vector constant anew at each use. */
const hardSwishTerms = memory.data(64, 16);

/** `gain` and `shift` are the learned affine step that follows a layer's hard swish. */
export function prepareHardSwish(gain: f32, shift: f32): void {
	v128.store(hardSwishTerms, f32x4.splat(3));
	v128.store(hardSwishTerms, f32x4.splat(6), 16);
	v128.store(hardSwishTerms, f32x4.splat(gain / 6), 32);
	v128.store(hardSwishTerms, f32x4.splat(shift), 48);
}

/** Nearly every layer has this activation, so convolutions apply it before they store a value. */
@inline
export function hardSwish(x: v128): v128 {
	const shifted = f32x4.add(x, v128.load(hardSwishTerms));
	const ramp = f32x4.pmin(f32x4.pmax(shifted, f32x4.splat(0)), v128.load(hardSwishTerms, 16));
	return f32x4.add(f32x4.mul(f32x4.mul(x, v128.load(hardSwishTerms, 32)), ramp), v128.load(hardSwishTerms, 48));
}

/** Applies any activation but the hard swish, in place. */
export function activate(from: usize, to: usize, kind: Activation): void {
	if (kind == Activation.Swish) {
		for (let at = from; at < to; at += 16) {
			const x = v128.load(at);
			v128.store(at, f32x4.div(x, f32x4.add(f32x4.splat(1), exponential(f32x4.neg(x)))));
		}
	} else if (kind == Activation.Relu || kind == Activation.Gate) {
		const ceiling: f32 = kind == Activation.Gate ? 1 : Infinity;
		for (let at = from; at < to; at += 16) v128.store(at, clamp(v128.load(at), 0, ceiling));
	}
}
