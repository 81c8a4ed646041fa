package pdf

import (
	"bytes"
	"fmt"
	"image"
	"math"

	"github.com/disintegration/imaging"
	"github.com/signintech/gopdf"
)

const (
	photoPixelSize    = 368 // 300 dpi at the printed size.
	photoQuality      = 85
	circleVertexCount = 96
)

// drawPhoto draws the centre of the photo in a circle of the given diameter.
func (c *canvas) drawPhoto(left, top, diameter float64) error {
	content, err := cropPhoto(c.photo)
	if err != nil {
		return err
	}
	holder, err := gopdf.ImageHolderByBytes(content)
	if err != nil {
		return err
	}
	radius := diameter / 2
	circle := make([]gopdf.Point, circleVertexCount)
	for index := range circle {
		sine, cosine := math.Sincos(2 * math.Pi * float64(index) / circleVertexCount)
		circle[index] = gopdf.Point{X: left + radius*(1+cosine), Y: top + radius*(1+sine)}
	}
	c.pdf.SaveGraphicsState()
	defer c.pdf.RestoreGraphicsState()
	c.pdf.ClipPolygon(circle)
	return c.pdf.ImageByHolder(holder, left, top, &gopdf.Rect{W: diameter, H: diameter})
}

// cropPhoto returns a square JPEG, on white where the photo is transparent.
func cropPhoto(photo []byte) ([]byte, error) {
	decoded, err := imaging.Decode(bytes.NewReader(photo))
	if err != nil {
		return nil, fmt.Errorf("decode photo: %w", err)
	}
	square := imaging.Fill(decoded, photoPixelSize, photoPixelSize, imaging.Center, imaging.Linear)
	if !square.Opaque() {
		square = imaging.Overlay(imaging.New(photoPixelSize, photoPixelSize, image.White), square, image.Point{}, 1)
	}
	var encoded bytes.Buffer
	if err := imaging.Encode(&encoded, square, imaging.JPEG, imaging.JPEGQuality(photoQuality)); err != nil {
		return nil, fmt.Errorf("encode photo: %w", err)
	}
	return encoded.Bytes(), nil
}
