import { writeFileSync } from "node:fs";
import { collectLicences } from "./collect";

writeFileSync(
	"assets/licences.json",
	`${JSON.stringify(collectLicences(), null, "\t")}\n`,
);
