import { lineAt, PITCH, stackAt, wrappedProse } from "./drawing";
import { column, type Drawings, page, rows } from "./page";

const PRICES = [
	["Leek and potato soup", "4.50"],
	["Cheese and onion pie", "7.25"],
	["Roast beetroot salad", "6.00"],
	["Bread and salted butter", "2.10"],
	["Warm plum crumble", "5.40"],
];
const DRINKS = [
	["Pot of tea", "2.20"],
	["Flat white", "3.10"],
	["Pressed apple juice", "2.90"],
	["Ginger beer", "2.60"],
	["Tap water", "0.00"],
];
const FIGURES = [
	["Region", "Spring", "Summer", "Autumn"],
	["North", "1,204", "980", "1,377"],
	["South", "877", "", "912"],
	["Islands", "64", "310", "58"],
];

export const TABLE_PAGES: Drawings = {
	"a table inside a column": (seed) =>
		page(
			column(16, 0, 0, seed),
			column(5, 400, 0, seed),
			rows(PRICES, [400, 710], 156),
			column(4, 400, 312, seed),
		),
	"a table under two columns": (seed) =>
		page(
			column(8, 0, 0, seed),
			column(8, 400, 0, seed),
			rows(FIGURES, [0, 220, 420, 620], 250),
		),
	"a table beside a sidebar": (seed) =>
		page(
			rows([...FIGURES, ...FIGURES], [0, 120, 220, 320], 0, 31),
			column(10, 450, 5, seed, 28),
		),
	"a price list": () =>
		page(lineAt("Lunch", 200, 0, 40), rows(PRICES, [0, 500], 70, 44)),
	"a menu in two halves": () =>
		page(rows(PRICES, [0, 280], 0), rows(DRINKS, [400, 680], 0)),
	"a menu with descriptions": (seed) =>
		page(
			...PRICES.flatMap((dish, index) => [
				rows([dish], [0, 520], index * 100),
				column(2, 0, index * 100 + PITCH, seed, 44),
			]),
		),
	"a receipt": () =>
		page(
			lineAt("CORNER STORES", 100, 0, 30),
			rows(
				[
					["Till 4", "", "12/03/2026"],
					["OAT MILK 1L", "2 x 1.40", "2.80"],
					["RYE LOAF SLICED LARGE", "", "2.15"],
					["LEMONS", "3 x 0.30", "0.90"],
					["", "TOTAL", "5.85"],
				],
				[0, 240, 360],
				60,
			),
			lineAt("THANK YOU", 160, 220),
		),
	"a form": () =>
		rows(
			[
				["Name of the applicant", "Ada Mary Brook"],
				["Date of birth", "4 May 1990"],
				["Place of work", "The Old Mill at Ferry Lane"],
				["Reason for the visit", "Repair of the wheel"],
				["Signed", ""],
			],
			[0, 300],
			0,
			34,
		),
	"questions beside their answers": () =>
		rows(
			[
				["When does the mill open?", "It opens at nine each day."],
				["Can we bring our dog?", "Dogs on a lead are welcome."],
				["Is there a place to eat?", "The cafe is by the gate."],
				["How long is the tour?", "It takes about an hour."],
			],
			[0, 320],
			0,
		),
	"terms beside wrapped definitions": (seed) =>
		rows(
			["Race", "Sluice gate", "Hopper", "Tail water"].flatMap((term, index) =>
				wrappedProse(3, 44, seed + index).map((text, line) => [
					line ? "" : term,
					text,
				]),
			),
			[0, 180],
			0,
		),
	"a table of wrapped cells": (seed) =>
		page(
			[
				[3, 2],
				[2, 4],
				[3, 3],
			].flatMap(([left, right], row) => [
				...column(left, 0, row * 140, seed),
				...column(right, 400, row * 140, seed),
			]),
		),
	"a chat": (seed) =>
		page(
			[0, 1, 2, 3, 4, 5].flatMap((turn) =>
				column(2, (turn % 2) * 330, turn * 80, seed, 28),
			),
		),
	"bullets in boxes of their own": (seed) =>
		rows(
			[1, 2, 3, 4].flatMap((item) =>
				wrappedProse(2, 40, seed + item).map((text, line) => [
					line ? "" : "•",
					text,
				]),
			),
			[0, 40],
			0,
		),
	"bullets in boxes of their own in the second column": (seed) =>
		page(
			column(12, 0, 0, seed),
			rows(
				[1, 2, 3, 4].flatMap((item) =>
					wrappedProse(3, 32, seed + item).map((text, line) => [
						line ? "" : "•",
						text,
					]),
				),
				[410, 450],
				0,
			),
		),
	"a price list beside prose": (seed) =>
		page(rows(PRICES, [0, 280], 0, 37), column(8, 400, 0, seed)),
	"an address beside a date": () =>
		page(
			rows(
				[
					["Brook and Sons", "4 May 2026"],
					["12 Ferry Lane", ""],
					["Millbridge", ""],
				],
				[0, 500],
				0,
			),
		),
	"two addresses above an invoice's rows": () =>
		page(
			stackAt(
				["Bill to", "Brook and Sons", "12 Ferry Lane", "Millbridge MB6 2QT"],
				0,
				0,
			),
			stackAt(
				["Ship to", "The North Depot", "220 Mill Street", "Salem, OR 97301"],
				400,
				0,
			),
			rows(PRICES, [0, 560], 150),
		),
	"an address beside an invoice's details": () =>
		page(
			stackAt(["Brook and Sons", "Muhlenweg 12", "10115 Berlin"], 0, 0),
			rows(
				[
					["Invoice", "417"],
					["Date", "4 May 2026"],
					["Terms", "30 days"],
				],
				[400, 520],
				0,
			),
		),
	"a form that asks for an address": () =>
		rows(
			[
				["Name", "Ada Mary Brook"],
				["Street", "12 Ferry Lane"],
				["Town", "Millbridge MB6 2QT"],
				["Country", "England"],
			],
			[0, 300],
			0,
		),
	"two bulleted lists": () =>
		page(
			stackAt(["• Flour", "• Salt", "• Yeast", "• Water"], 0, 0),
			stackAt(["• Bowl", "• Scales", "• Cloth"], 300, 0),
		),
	"a register of names and addresses": () =>
		rows(
			[
				["1", "Ada Mary Brook", "12 Ferry Lane, Millbridge", "Paid"],
				["2", "John Paul Weir", "4 Old Church Road, Marsh End", "Due"],
				["3", "Eve Ann Fielding", "The Lodge, Upper Millbridge", "Paid"],
				["4", "Tom Lee Carter", "88 Station Road, Ferry Cross", "Paid"],
			],
			[0, 50, 260, 600],
			0,
		),
	"an invoice with two descriptions to a row": () =>
		rows(
			[
				["Oak board, planed", "Cut to length on site", "40.00"],
				["Iron hinge, black", "Fitted to the north gate", "12.50"],
				["Linseed oil, boiled", "Two coats on each side", "8.00"],
				["Brass screws, long", "One box of two hundred", "6.20"],
			],
			[0, 240, 540],
			0,
		),
};
