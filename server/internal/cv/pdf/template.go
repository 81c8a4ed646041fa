package pdf

const (
	pageWidth   = 595.28
	pageHeight  = 841.89
	minFontSize = 9
)

type color struct{ red, green, blue uint8 }

var (
	black      = color{0x16, 0x15, 0x0F}
	warmGray   = color{0x5C, 0x58, 0x49}
	coolGray   = color{0x4A, 0x50, 0x5C}
	lightGray  = color{0xDD, 0xD9, 0xCA}
	yellow     = color{0xFF, 0xCE, 0x1F}
	paleYellow = color{0xFF, 0xF4, 0xC4}
	navy       = color{0x1C, 0x3F, 0x75}
	paleBlue   = color{0xEA, 0xF0, 0xF9}
)

// textStyle gives sizes in points, before auto layout scales them.
type textStyle struct {
	font       fontID
	size       float64
	lineHeight float64
	color      color
}

// Template is a style over the layout engine. Lengths are in points.
type Template struct {
	margin                                  float64
	name, headline, contact                 textStyle
	heading, title, subtitle, period, body  textStyle
	sectionGap, headingGap, entryGap, inset float64
	contactSeparator                        string
	isHeaderCentered                        bool
	isHeadingUppercase                      bool
	isSubtitleInline                        bool
	// bandHeight is the minimum height of a header that starts at the page's edge, or 0 for one within the margins.
	bandHeight float64
	photoSize  float64
	// decorateHeader and decorateHeading return the rectangles behind a row of the given height.
	decorateHeader  func(left, right, height float64) []rectangle
	decorateHeading func(left, right, textRight, height float64) []rectangle
}

// HasPhoto reports whether the template prints Document.Photo.
func (t *Template) HasPhoto() bool { return t.photoSize > 0 }

// Classic is a centred serif CV with ruled headings.
var Classic = Template{
	margin:   52,
	name:     textStyle{serifBold, 28, 34, black},
	headline: textStyle{serifItalic, 13, 19, black},
	contact:  textStyle{serifRegular, 11, 18, black},
	heading:  textStyle{serifBold, 11.5, 21, black},
	title:    textStyle{serifBold, 11, 15, black},
	subtitle: textStyle{serifItalic, 11, 15, black},
	period:   textStyle{serifRegular, 11, 15, black},
	body:     textStyle{serifRegular, 11, 15, black},

	sectionGap: 15, headingGap: 7, entryGap: 9,
	contactSeparator: "|", isHeaderCentered: true, isHeadingUppercase: true,

	decorateHeader: func(_, _, _ float64) []rectangle { return nil },
	decorateHeading: func(left, right, _, height float64) []rectangle {
		return []rectangle{{left, height, right - left, 0.8, black}}
	},
}

// Modern has a yellow band, an optional photo and highlighted headings.
var Modern = Template{
	margin:   48,
	name:     textStyle{notoBold, 30, 39, black},
	headline: textStyle{notoBold, 12.5, 21, black},
	contact:  textStyle{notoRegular, 10, 18, black},
	heading:  textStyle{notoBold, 12.5, 18, black},
	title:    textStyle{notoBold, 10, 14, black},
	subtitle: textStyle{notoRegular, 10, 14, warmGray},
	period:   textStyle{notoRegular, 10, 14, warmGray},
	body:     textStyle{notoRegular, 10, 14, black},

	sectionGap: 16, headingGap: 7, entryGap: 9,
	contactSeparator: "·", bandHeight: 132, photoSize: 88,

	decorateHeader: func(_, _, height float64) []rectangle {
		return []rectangle{{0, 0, pageWidth, height, paleYellow}}
	},
	decorateHeading: func(left, right, textRight, height float64) []rectangle {
		return []rectangle{
			{left - 2, height * 0.56, textRight - left + 5, height * 0.36, yellow},
			{textRight + 10, height * 0.56, right - textRight - 10, 0.6, lightGray},
		}
	},
}

// Compact puts each entry's title and subtitle on one line, under shaded headings.
var Compact = Template{
	margin:   40,
	name:     textStyle{sansBold, 23, 27, navy},
	headline: textStyle{sansBold, 10.5, 15, black},
	contact:  textStyle{sansRegular, 9.5, 17, black},
	heading:  textStyle{sansBold, 9.5, 19, navy},
	title:    textStyle{sansBold, 9.5, 13.5, black},
	subtitle: textStyle{sansRegular, 9.5, 13.5, black},
	period:   textStyle{sansRegular, 9.5, 13.5, coolGray},
	body:     textStyle{sansRegular, 9.5, 13.5, black},

	sectionGap: 12, headingGap: 6, entryGap: 6, inset: 6,
	contactSeparator: "|", isHeadingUppercase: true, isSubtitleInline: true,

	decorateHeader: func(left, right, height float64) []rectangle {
		return []rectangle{{left, height - 1.8, right - left, 1.8, navy}}
	},
	decorateHeading: func(left, right, _, height float64) []rectangle {
		return []rectangle{{left, 0, right - left, height, paleBlue}}
	},
}
