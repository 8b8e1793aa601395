/** Inserts `code` once after `anchor` in the source file that `mod` edits. */
function insertAfterAnchor(mod, anchor, code) {
	const { contents, path } = mod.modResults;
	if (!contents.includes(anchor)) {
		throw new Error(`${path} lacks "${anchor}"`);
	}
	if (!contents.includes(code.trim())) {
		mod.modResults.contents = contents.replace(anchor, anchor + code);
	}
	return mod;
}

module.exports = { insertAfterAnchor };
