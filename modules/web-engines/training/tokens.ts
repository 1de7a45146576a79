// The things other than words that people copy from print.
import type { Corpus } from "./corpus";
import type { Random } from "./random";

export type Token = (random: Random, corpus: Corpus) => string;

const DIGITS = "001123456789";
const LOWER = "abcdefghijklmnopqrstuvwxyz";
const UPPER = LOWER.toUpperCase();

export const capitalized = (word: string) =>
	word.charAt(0).toUpperCase() + word.slice(1);

const oneOf = (choices: string): Token => {
	const list = choices.split(" ");
	return (random) => random.pick(list);
};

const FIELDS: Record<string, Token> = {
	d: (random) => random.pick(DIGITS),
	D: (random) => random.string(DIGITS, 2),
	n: (random) => String(Math.floor(10 ** random.between(-0.1, 2.7))),
	A: (random) => random.pick(UPPER),
	a: (random) => random.pick(LOWER),
	w: (_, corpus) => corpus.word(),
	W: (_, corpus) => capitalized(corpus.word()),
	U: (_, corpus) => corpus.word().toUpperCase(),
	v: (random, corpus) =>
		random.chance(0.3) ? random.pick("ijknxyab") : corpus.word().slice(0, 6),
	c: oneOf("$ $ $ £ £ £ € € € ¥ RM Rs"),
	f: oneOf("½ ½ ¼ ¼ ¾ ¾ ⅓ ⅓ ⅔ ⅔ ⅛ 1/2 1/4 3/4 1/3 2/3"),
	m: oneOf("cup cups tsp tbsp lb oz inch pint"),
	u: oneOf("g kg mg ml mL l L cl oz lb lbs cm mm m km m² m³ µg V W Hz GB min"),
	t: oneOf("com com org net io co.uk de edu gov info"),
	e: oneOf("pdf html zip txt png jpg js json tar.gz php"),
	o: oneOf("= = = == === != += -= <= >= < > + - * / % && || | => -> := ^ &"),
	k: oneOf("if for while return def const let var int else import fn class"),
	r: oneOf("I II III IV VI VII IX XI XII i ii iii iv vi vii ix xi"),
};

/** Picks one of the templates, which two spaces part, and fills each ¤ field in it. */
const fromTemplates = (...rows: string[]): Token => {
	const templates = rows.flatMap((row) => row.split("  "));
	return (random, corpus) =>
		random
			.pick(templates)
			.replace(/¤(.)/g, (_, field) => FIELDS[field](random, corpus));
};

export const amount = fromTemplates(
	"¤n.¤D  ¤n.¤D  ¤d.¤D  ¤n.00  0.00  ¤n,¤D  ¤c¤n.¤D  ¤c¤n.¤D  ¤c¤n  ¤c ¤n.¤D  ¤n,¤D €  ¤D¢",
	"-¤n.¤D  +¤n.¤D  −¤n.¤D  (¤n.¤D)  .¤D  ¤n,¤d¤D  ¤d,¤d¤D.¤D  ¤d.¤d¤D,¤D  -¤c¤n.¤D",
	"¤n%  ¤n.¤d%  -¤d.¤d%  (¤d%)  ¤n  ¤n  ¤d  -¤d  +¤d  0.¤D¤d  (¤n,¤D¤d)",
);

export const number = fromTemplates(
	"¤D/¤D/20¤D  ¤D-¤D-¤D  20¤D-¤D-¤D  ¤D.¤D.19¤D  ¤D:¤D  ¤d:¤D PM  ¤D:¤D:¤D  ¤dpm  19¤D  20¤D",
	"+¤D (0)¤D ¤D¤D ¤D¤D  (¤D¤d) ¤D¤d-¤D¤D  0¤d-¤D¤D ¤D¤D  ¤D¤D ¤D¤D ¤D¤D  ¤D¤D¤D¤D¤D¤D  000¤D¤D  ¤d0000¤D  ¤d111¤D  ¤D888",
	"¤A¤A¤D ¤A¤A¤A¤A ¤D¤D ¤D  ¤A¤A¤d ¤d¤A¤A  ¤d¤A ¤D¤d ¤A¤A¤d ¤D  #¤D¤D  No. ¤n  ¤n¤A  ¤A¤n",
	"¤d.¤d  ¤d.¤d.¤n  p. ¤n  [¤n]  (¤a)  (¤r)  ¤r  ¤W II,  ¤W III  I¤a¤a¤a  (¤A¤n)  § ¤n  ¤n–¤n  ¤nth  1st  ****¤D¤D  (¤d:¤n,000)",
);

export const fraction = fromTemplates(
	"¤f ¤m  ¤f ¤m  ¤f ¤m ¤v  ¤f ¤w  ¤d¤f ¤m  1¤f ¤u  ¤d ¤f ¤m  ¤f  ¤v (¤f ¤m)  ¤n ¤u/¤d¤f ¤m  ¤v ¤d¤f",
);

export const quantity = fromTemplates(
	"¤n ¤u  ¤n¤u  ¤d.¤d ¤u  (¤n fl oz)  ¤d ¤m  1 ¤w  ¤d¤f ¤m  ¤W™  ¤W®",
	"¤n°C  ¤n°F  ¤n °C  ¤n°  ¤n × ¤n  ¤d × ¤n = ¤n  ¤d x ¤n  ±¤d.¤d  ¤n ÷ ¤d  ≤ ¤n  ≥¤n",
	"¤W™  ¤W®  ¤U®  ¤U™  © 20¤D  ¤d @ ¤n.¤D  ¤W & ¤W  ¤w/¤w  ¤W · ¤W  ¤W | ¤W  i.e.  e.g.  ¤A.¤A.",
);

export const address = fromTemplates(
	"https://¤w.¤t/¤v  http://www.¤w.¤t  www.¤w¤w.¤t  ¤w.¤t/~¤v/¤a-¤a  ¤w@¤w.¤t  ¤v.¤v_¤D@¤v.¤t",
	"/¤v/¤v_¤w?¤v=¤n&¤v=¤a¤a  ¤v_¤v+¤v@¤v.¤t  ¤v-¤v/v¤d.¤d.¤e  ¤w_¤D.¤e  C:\\¤W\\¤v.¤e",
	"¤v.¤v_¤D@¤v.¤t  ¤v.¤v_¤v@¤v.¤t  @¤v_¤v  #¤w  ¤W_¤W-¤d¤A  ¤v.¤t/¤v#¤v%20¤v  ~/.¤v/¤v  ¤U_¤U  ¤W_¤W  ¤v_¤v  ¤W¤W¤n",
);

export const sourceCode = fromTemplates(
	'¤k ¤v(¤v):  ¤v ¤o ¤n  ¤k ¤v, ¤v in ¤v(¤v):  ¤k ¤v["¤v"] ¤o ¤d:  ¤v ¤o ¤v.¤v ¤o ¤d.¤d  ¤k ¤v;',
	"¤k (¤v ¤o ¤v) {  } else {  });  }  {  ]  ¤k ¤v = [¤d, ¤d];  ¤v.¤v¤W('¤v');  ¤v[¤a] ¤o ¤v[¤d]",
	'<¤v ¤v="¤v">  </¤v>  "¤v": ¤n,  // ¤w ¤w  # ¤w  ¤v --¤v -¤a  __¤v__  ¤v_¤v(¤v, *¤v)  `¤v`',
	'(¤a = 0; ¤a < ¤v; ¤a++)  { ¤v: ¤n }  $ ¤v ./¤v  ¤v() ¤o {}  ¤v = ""  ¤v = []  /* ¤w */',
);

export const serial: Token = (random) => {
	const characters = random.weighted([
		[4, "0001123456789abcdef"],
		[1.5, "00123456789ABCDEF"],
		// Most makers leave I and O out of their serials.
		[4, `${DIGITS}${DIGITS}${UPPER.replace(/[IO]/g, "")}`],
		[1, DIGITS + UPPER],
	]);
	const groups = random.integer(1, 4);
	return Array.from({ length: groups }, () =>
		random.string(
			characters,
			groups === 1 ? random.integer(6, 14) : random.pick([2, 4, 4, 4, 5, 8]),
		),
	).join(random.pick("-----: /"));
};

export const password: Token = (random) =>
	random.string(
		LOWER +
			UPPER +
			DIGITS.repeat(2) +
			random.pick([
				"",
				"!@#$%^&*__-+=?".repeat(2),
				"!@#$%^&*_-+=?~()[]{}<>/\\|;:.,",
			]),
		random.integer(6, 14),
	);

export const tableCell = fromTemplates(
	"¤d  ¤d  ¤d  1  1  0  ¤D  ¤n  -¤d  ¤d.  ¤A  ¤A¤A  ¤W  ¤U  ¤v  ¤d%  ¤c  ¤A¤d  (¤d)  *  :  x¤d  }  {  },  ]  ¤d  1  11  ¤r  - ¤n  - ¤v  ¤n.¤D S  ¤d.00 ¤A",
);

export const identifier = fromTemplates(
	"¤v_¤v  ¤W_¤W  ¤v_¤D@¤v.¤t  /¤v_¤v?¤a=¤d&¤v  ¤a¤d^¤A¤a_¤d¤a  ¤v: ¤A¤a_¤d~¤a  ¤v.¤a_¤v  ¤v ¤v_¤n",
);

export const pageNumber = fromTemplates("¤d  ¤n  ¤n  ¤n  1¤d  ¤r");

export const listMarker = fromTemplates(
	"•  •  •  •  -  –  *  ¤d.  ¤d.  ¤d)  (¤a)  ¤d.¤d  ¤d  >  ¤r.",
);

export const receiptWord = oneOf(
	"Total Subtotal Tax VAT GST Cash Change Qty Item Price Amount Amt Disc Discount Invoice Receipt " +
		"Date Time Tel Fax No No. ID Cashier Card Visa Balance Due Paid Incl. Excl Rounding Ref Pcs Ltd",
);
