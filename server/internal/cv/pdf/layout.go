package pdf

const (
	bulletIndent      = 1.1 // In ems.
	columnGap         = 16
	bandPadding       = 20
	headerPadding     = 8
	capitalHeight     = 0.7 // In ems.
	shortEntryMaxRows = 12
)

// density scales a template: 1 leaves it unchanged.
type density struct {
	font, lineHeight, gap float64
}

// rectangle is a filled shape. Like every position in a row, top is relative to the row.
type rectangle struct {
	left, top, width, height float64
	color                    color
}

type placedLine struct {
	line
	left, baseline, fontSize float64
}

// row is the unit of pagination: a line of text, a heading or the header.
type row struct {
	gapBefore, height float64
	keepWithNext      bool
	lines             []placedLine
	rectangles        []rectangle
	photo             *rectangle
}

// layout turns a measured document into rows, at one density.
type layout struct {
	template *Template
	density  density
	rows     []row
}

func layOutRows(document *measuredDocument, template *Template, density density) []row {
	l := &layout{template: template, density: density, rows: make([]row, 0, 64)}
	l.addHeader(document)
	for _, section := range document.sections {
		l.addSection(section, document.bullet)
	}
	return l.rows
}

func (l *layout) getFontSize(style *textStyle) float64 {
	return max(minFontSize, style.size*l.density.font)
}

func (l *layout) getLineHeight(style *textStyle) float64 {
	return style.lineHeight / style.size * l.getFontSize(style) * l.density.lineHeight
}

// placeLine centres the capitals of content in a line box that starts at top.
func (l *layout) placeLine(content line, style *textStyle, left, top float64) placedLine {
	fontSize := l.getFontSize(style)
	return placedLine{content, left, top + (l.getLineHeight(style)+fontSize*capitalHeight)/2, fontSize}
}

func (l *layout) addHeader(document *measuredDocument) {
	template := l.template
	left, right := template.margin, pageWidth-template.margin
	width := right - left
	if document.hasPhoto {
		width -= template.photoSize + columnGap
	}
	var header row
	for _, content := range []text{document.name, document.headline, document.contacts} {
		if len(content) == 0 {
			continue
		}
		style := content[0].style
		for _, wrapped := range wrapText(content, l.getFontSize(style), width) {
			lineLeft := left
			if template.isHeaderCentered {
				lineLeft += (width - wrapped.width) / 2
			}
			header.lines = append(header.lines, l.placeLine(wrapped, style, lineLeft, header.height))
			header.height += l.getLineHeight(style)
		}
	}
	if template.bandHeight > 0 {
		textHeight := header.height
		header.height = max(template.bandHeight, textHeight+2*bandPadding)
		for index := range header.lines {
			header.lines[index].baseline += (header.height - textHeight) / 2
		}
		header.gapBefore = -template.margin
	} else {
		header.height += headerPadding
	}
	if size := template.photoSize; document.hasPhoto {
		header.photo = &rectangle{left: right - size, top: (header.height - size) / 2, width: size, height: size}
	}
	header.rectangles = template.decorateHeader(left, right, header.height)
	l.rows = append(l.rows, header)
}

func (l *layout) addSection(section measuredSection, bullet text) {
	template := l.template
	heading := &l.addText(section.heading, 0, 0)[0]
	heading.gapBefore, heading.keepWithNext = template.sectionGap*l.density.gap, true
	textRight := heading.lines[0].left + heading.lines[0].width
	heading.rectangles = template.decorateHeading(template.margin, pageWidth-template.margin, textRight, heading.height)

	firstIndex := len(l.rows)
	for _, entry := range section.entries {
		l.addEntry(entry, bullet)
	}
	for _, paragraph := range section.paragraphs {
		keepShortTogether(l.addText(paragraph, 0, 0))
	}
	if len(l.rows) > firstIndex {
		l.rows[firstIndex].gapBefore = template.headingGap * l.density.gap
	}
}

func (l *layout) addEntry(entry measuredEntry, bullet text) {
	template := l.template
	firstIndex := len(l.rows)
	periodLines := wrapText(entry.period, l.getFontSize(&template.period), pageWidth)
	periodWidth := 0.0
	if len(periodLines) > 0 {
		periodWidth = periodLines[0].width + columnGap
	}
	if len(l.addText(entry.title, 0, periodWidth)) == 0 {
		l.rows = append(l.rows, row{height: l.getLineHeight(&template.title)})
	}
	// The period ends the title's last line, so that it never interrupts the title in reading order.
	for _, period := range periodLines {
		last := &l.rows[len(l.rows)-1]
		last.lines = append(last.lines, l.placeLine(period, &template.period, pageWidth-template.margin-template.inset-period.width, 0))
	}
	l.addText(entry.subtitle, 0, 0)
	headCount := len(l.rows) - firstIndex

	marker := l.placeLine(line{fragments: bullet}, &template.body, template.margin+template.inset, 0)
	for _, content := range entry.bullets {
		if rows := l.addText(content, bulletIndent*marker.fontSize, 0); len(rows) > 0 {
			rows[0].lines = []placedLine{marker, rows[0].lines[0]}
			keepShortTogether(rows)
		}
	}
	rows := l.rows[firstIndex:]
	rows[0].gapBefore = template.entryGap * l.density.gap
	keepTogether(rows[:min(headCount+1, len(rows))])
	keepShortTogether(rows)
}

// addText appends one row per line of content. The returned rows are valid until the next append.
func (l *layout) addText(content text, leftIndent, rightIndent float64) []row {
	if len(content) == 0 {
		return nil
	}
	style := content[0].style
	edge := l.template.margin + l.template.inset
	firstIndex := len(l.rows)
	for _, wrapped := range wrapText(content, l.getFontSize(style), pageWidth-2*edge-leftIndent-rightIndent) {
		l.rows = append(l.rows, row{height: l.getLineHeight(style), lines: []placedLine{l.placeLine(wrapped, style, edge+leftIndent, 0)}})
	}
	return l.rows[firstIndex:]
}

func keepTogether(rows []row) {
	for index := range len(rows) - 1 {
		rows[index].keepWithNext = true
	}
}

// keepShortTogether forbids a page break inside a short block, and next to the first or last row of a long one.
func keepShortTogether(rows []row) {
	if len(rows) <= shortEntryMaxRows {
		keepTogether(rows)
		return
	}
	keepTogether(rows[:2])
	keepTogether(rows[len(rows)-2:])
}
