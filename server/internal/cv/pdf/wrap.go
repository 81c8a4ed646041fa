package pdf

// line is a part of a text. Its width is in points.
type line struct {
	fragments text
	width     float64
}

// wrapText breaks between words, and between the fragments of a word that is wider than maxWidth.
func wrapText(content text, fontSize, maxWidth float64) []line {
	var lines []line
	maxWidth /= fontSize
	for len(content) > 0 {
		if content[0].isSeparator {
			content = content[1:]
			continue
		}
		count, width := 1, content[0].width
		breakCount, breakWidth := 0, 0.0
		for ; count < len(content); count++ {
			next := &content[count]
			if next.startsWord {
				breakCount, breakWidth = count, width
			}
			if width+next.gap+next.width > maxWidth {
				break
			}
			width += next.gap + next.width
		}
		if count < len(content) && breakCount > 0 {
			count, width = breakCount, breakWidth
		}
		lines = append(lines, line{content[:count], width * fontSize})
		content = content[count:]
	}
	return lines
}
