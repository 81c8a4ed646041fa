package media

import (
	"bytes"
	"fmt"
	"image"
	"net/http"

	"github.com/disintegration/imaging"

	"jalon.app/server/internal/problem"
)

const (
	maxImageSize  = 5 << 20
	maxPixelCount = 25_000_000
	maxImageSide  = 2048
	thumbnailSide = 640
	jpegQuality   = 85
)

var (
	errImageTooLarge      = problem.New(http.StatusRequestEntityTooLarge, "imageTooLarge", "the image exceeds 5 MB")
	errImageTooManyPixels = problem.New(http.StatusUnprocessableEntity, "imageTooManyPixels", "the image exceeds 25 megapixels")
	errImageUnreadable    = problem.New(http.StatusUnprocessableEntity, "imageUnreadable", "the image is not a complete JPEG or PNG")
)

var imageFormats = map[string]imaging.Format{"image/jpeg": imaging.JPEG, "image/png": imaging.PNG}

// reencodeImage returns the image upright and resized, and its thumbnail. Re-encoding drops all metadata.
func reencodeImage(content []byte, format imaging.Format) (fullSize, thumbnail []byte, err error) {
	dimensions, _, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil {
		return nil, nil, errImageUnreadable
	}
	if dimensions.Width*dimensions.Height > maxPixelCount {
		return nil, nil, errImageTooManyPixels
	}
	decoded, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true))
	if err != nil {
		return nil, nil, errImageUnreadable
	}
	resized := imaging.Fit(decoded, maxImageSide, maxImageSide, imaging.Linear)
	if fullSize, err = encodeImage(resized, format); err != nil {
		return nil, nil, err
	}
	thumbnail, err = encodeImage(imaging.Fit(resized, thumbnailSide, thumbnailSide, imaging.Linear), format)
	return fullSize, thumbnail, err
}

func encodeImage(picture image.Image, format imaging.Format) ([]byte, error) {
	var encoded bytes.Buffer
	if err := imaging.Encode(&encoded, picture, format, imaging.JPEGQuality(jpegQuality)); err != nil {
		return nil, fmt.Errorf("encode %s image: %w", format, err)
	}
	return encoded.Bytes(), nil
}
