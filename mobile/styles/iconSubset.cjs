const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const subsetFont = require('subset-font');

const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const FONT = require.resolve(`${ICONS}/Fonts/MaterialCommunityIcons.ttf`);
const GLYPH_MAP = require.resolve(`${ICONS}/glyphmaps/MaterialCommunityIcons.json`);

function quotedWords(folder) {
  return readdirSync(folder, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file))
    .flatMap((file) => readFileSync(join(folder, file), 'utf8').match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ?? []);
}

/**
 * Cuts the icon font, 1.3 MB for some 7,400 icons, down to those whose names stand in quotes in the folders' source.
 * Answers with the file that replaces each original.
 */
exports.writeIconSubset = async (sourceFolders, outputFolder) => {
  const words = new Set(sourceFolders.flatMap(quotedWords));
  const glyphs = Object.entries(require(GLYPH_MAP)).filter(([name]) => words.has(name));
  const characters = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));

  const [font, glyphMap] = ['icons.ttf', 'glyphs.json'].map((name) => join(outputFolder, name));
  mkdirSync(outputFolder, { recursive: true });
  writeFileSync(font, await subsetFont(readFileSync(FONT), characters, { targetFormat: 'sfnt' }));
  writeFileSync(glyphMap, JSON.stringify(Object.fromEntries(glyphs)));
  return { font, glyphMap };
};
