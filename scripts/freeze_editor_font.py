"""Writes the phones' editor font: Inter with its disambiguated forms (ss02) as the default.

React Native drops stylistic sets on iOS, so they are frozen into the character map.
Run by hand from the project's root; it needs fontTools.
"""

from fontTools.ttLib import TTFont

SOURCE = "node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf"
NAME = "InterDisambiguated"
# Family, unique identifier, full name and PostScript name.
NAME_IDS = {1, 3, 4, 6}


def substitutions(font: TTFont, feature: str) -> dict[str, str]:
    table = font["GSUB"].table
    return {
        glyph: alternate
        for record in table.FeatureList.FeatureRecord
        if record.FeatureTag == feature
        for index in record.Feature.LookupListIndex
        for subtable in table.LookupList.Lookup[index].SubTable
        for glyph, alternate in subtable.mapping.items()
    }


def main() -> None:
    font = TTFont(SOURCE, recalcTimestamp=False)
    alternates = substitutions(font, "ss02")
    for table in font["cmap"].tables:
        table.cmap = {
            code: alternates.get(glyph, glyph) for code, glyph in table.cmap.items()
        }
    # Contextual forms would show "->" as an arrow and "3x4" with a times sign.
    del font["GSUB"]
    for record in font["name"].names:
        if record.nameID in NAME_IDS:
            record.string = NAME
    font.save(f"assets/fonts/{NAME}.ttf")


if __name__ == "__main__":
    main()
