package httpapi

import (
	"errors"
	"io"
	"mime/multipart"
	"net/http"

	"jalon.app/server/internal/problem"
)

// ReadUpload returns the content of the multipart field "file". Past limit bytes it fails with a 413.
func ReadUpload(form *multipart.Reader, limit int64) ([]byte, error) {
	for {
		part, err := form.NextPart()
		if errors.Is(err, io.EOF) {
			return nil, problem.NewFieldError("file", "required", `the form has no field "file"`)
		}
		if err != nil {
			return nil, wrapReadError(err)
		}
		if part.FormName() != "file" {
			continue
		}
		content, err := io.ReadAll(http.MaxBytesReader(nil, part, limit))
		if err != nil {
			return nil, wrapReadError(err)
		}
		return content, nil
	}
}

func wrapReadError(err error) error {
	if tooLarge, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return newPayloadTooLargeError(tooLarge.Limit)
	}
	return newMalformedRequestError("read request body: " + err.Error())
}
