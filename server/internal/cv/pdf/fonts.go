package pdf

import (
	"embed"
	"fmt"
	"sync"
	"unicode"

	"github.com/signintech/gopdf"
	"github.com/signintech/gopdf/fontmaker/core"
)

//go:embed fonts/*.ttf
var fontFiles embed.FS

type fontID int

const (
	serifRegular fontID = iota
	serifBold
	serifItalic
	sansRegular
	sansBold
	notoRegular
	notoBold
	fontCount
)

var fontNames = [fontCount]string{
	"LiberationSerif-Regular", "LiberationSerif-Bold", "LiberationSerif-Italic",
	"LiberationSans-Regular", "LiberationSans-Bold", "NotoSans-Regular", "NotoSans-Bold",
}

// supportedScripts are those that read correctly without shaping or right-to-left reordering.
var supportedScripts = []*unicode.RangeTable{unicode.Latin, unicode.Greek, unicode.Cyrillic, unicode.Common, unicode.Inherited}

// fontSet is immutable once loaded, so concurrent renders share it.
type fontSet struct {
	container gopdf.FontContainer
	// advances holds the width in ems of each character that a font covers.
	advances [fontCount]map[rune]float64
}

var loadFonts = sync.OnceValues(func() (*fontSet, error) {
	fonts := &fontSet{}
	for id := range fontCount {
		if err := fonts.load(id); err != nil {
			return nil, fmt.Errorf("load font %s: %w", fontNames[id], err)
		}
	}
	return fonts, nil
})

func (f *fontSet) load(id fontID) error {
	content, err := fontFiles.ReadFile("fonts/" + fontNames[id] + ".ttf")
	if err != nil {
		return err
	}
	var parser core.TTFParser
	if err := parser.ParseFontData(content); err != nil {
		return err
	}
	widths := parser.Widths()
	f.advances[id] = map[rune]float64{}
	for code, glyphIndex := range parser.Chars() {
		if character := rune(code); glyphIndex != 0 && unicode.In(character, supportedScripts...) {
			// A PDF stores widths in whole thousandths of an em.
			f.advances[id][character] = float64(widths[min(int(glyphIndex), len(widths)-1)]*1000/parser.UnitsPerEm()) / 1000
		}
	}
	return f.container.AddTTFFontData(fontNames[id], content)
}

// findGlyph returns the font that draws character, which is preferred if that covers it, and the width in ems.
func (f *fontSet) findGlyph(character rune, preferred fontID) (font fontID, advance float64, isCovered bool) {
	if advance, isCovered = f.advances[preferred][character]; isCovered {
		return preferred, advance, true
	}
	for font = range fontCount {
		if advance, isCovered = f.advances[font][character]; isCovered {
			return font, advance, true
		}
	}
	return preferred, 0, false
}
