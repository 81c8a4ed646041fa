package pdf

import (
	"bytes"
	"compress/zlib"
	"fmt"
	"strings"

	"github.com/signintech/gopdf"
)

type canvas struct {
	pdf        gopdf.GoPdf
	fonts      *fontSet
	isEmbedded [fontCount]bool
	photo      []byte
}

func drawPages(pages []page, document Document, fonts *fontSet) ([]byte, error) {
	c := &canvas{fonts: fonts, photo: document.Photo}
	c.pdf.Start(gopdf.Config{PageSize: gopdf.Rect{W: pageWidth, H: pageHeight}})
	c.pdf.SetCompressLevel(zlib.BestSpeed)
	c.pdf.SetInfo(gopdf.PdfInfo{Title: document.Title, Author: document.Name, Creator: "Jalon", CreationDate: document.CreatedAt})
	for pageIndex, rows := range pages {
		c.pdf.AddPage()
		for _, placed := range rows {
			if err := c.drawRow(placed); err != nil {
				return nil, fmt.Errorf("draw page %d: %w", pageIndex+1, err)
			}
		}
	}
	var content bytes.Buffer
	if _, err := c.pdf.WriteTo(&content); err != nil {
		return nil, fmt.Errorf("write PDF: %w", err)
	}
	return content.Bytes(), nil
}

func (c *canvas) drawRow(placed placedRow) error {
	for _, shape := range placed.rectangles {
		c.pdf.SetFillColor(shape.color.red, shape.color.green, shape.color.blue)
		c.pdf.RectFromUpperLeftWithStyle(shape.left, placed.top+shape.top, shape.width, shape.height, "F")
	}
	for _, content := range placed.lines {
		if err := c.drawLine(content, placed.top+content.baseline); err != nil {
			return err
		}
	}
	if placed.photo != nil {
		return c.drawPhoto(placed.photo.left, placed.top+placed.photo.top, placed.photo.width)
	}
	return nil
}

// drawLine draws each run of fragments that share a font, a style and a link as one string, with real spaces.
func (c *canvas) drawLine(content placedLine, baseline float64) error {
	left := content.left
	for fragments := content.fragments; len(fragments) > 0; {
		first := fragments[0]
		var run strings.Builder
		run.WriteString(first.text)
		width, count := first.width, 1
		for ; count < len(fragments) && c.continuesRun(first, fragments[count]); count++ {
			if fragments[count].gap > 0 {
				run.WriteByte(' ')
			}
			run.WriteString(fragments[count].text)
			width += fragments[count].gap + fragments[count].width
		}
		if first.url != "" {
			c.pdf.AddExternalLink(first.url, left, baseline-content.fontSize, width*content.fontSize, content.fontSize*1.3)
		}
		if fragments = fragments[count:]; len(fragments) > 0 && fragments[0].gap > 0 {
			run.WriteByte(' ')
			width += fragments[0].gap
		}
		if err := c.drawText(run.String(), first, content.fontSize, left, baseline); err != nil {
			return err
		}
		left += width * content.fontSize
	}
	return nil
}

func (c *canvas) continuesRun(first, next fragment) bool {
	hasNaturalGap := next.gap == 0 || next.gap == c.fonts.advances[first.font][' ']
	return hasNaturalGap && next.font == first.font && next.style == first.style && next.url == first.url
}

func (c *canvas) drawText(content string, format fragment, fontSize, left, baseline float64) error {
	fontName := fontNames[format.font]
	if !c.isEmbedded[format.font] {
		if err := c.pdf.AddTTFFontFromFontContainer(fontName, &c.fonts.container); err != nil {
			return err
		}
		c.isEmbedded[format.font] = true
	}
	if err := c.pdf.SetFont(fontName, "", fontSize); err != nil {
		return err
	}
	c.pdf.SetTextColor(format.style.color.red, format.style.color.green, format.style.color.blue)
	c.pdf.SetXY(left, baseline)
	return c.pdf.Text(content)
}
