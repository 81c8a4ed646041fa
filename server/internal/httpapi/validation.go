package httpapi

import (
	"bytes"
	"errors"
	"io"
	"net/http"
	"net/url"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/problem"
)

const (
	maxJSONBodySize    = 256 << 10
	multipartOverhead  = 64 << 10
	maxFieldErrorCount = 20
	requestBodyKey     = "requestBody"
)

var errUnstorableText = problem.New(http.StatusUnprocessableEntity, "invalidText", "the request holds a NUL character or invalid UTF-8")

// validateRequest caps the body and checks the request against its operation.
func validateRequest(c *gin.Context) {
	current := getOperation(c)
	if err := limitBody(c, current); err != nil {
		writeError(c, err)
		return
	}
	if !isStorableWhenUnescaped(c.Request.URL.RequestURI()) {
		writeError(c, errUnstorableText)
		return
	}
	pathParameters := make(map[string]string, len(c.Params))
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParameters,
		Route:      current.route,
		Options: &openapi3filter.Options{
			// The validator would buffer an upload several times over.
			ExcludeRequestBody:  current.uploadLimit > 0,
			MultiError:          true,
			SkipSettingDefaults: true,
			KeepValidatedValue:  true,
		},
	})
	if err != nil {
		fields := listFieldErrors(err, "")
		writeError(c, problem.NewValidationError(fields[:min(len(fields), maxFieldErrorCount)]...))
	}
}

func limitBody(c *gin.Context, current *operation) error {
	if c.Request.Method == http.MethodGet {
		return nil
	}
	if current.uploadLimit > 0 {
		if c.Request.ContentLength > current.uploadLimit+multipartOverhead {
			return newPayloadTooLargeError(current.uploadLimit)
		}
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, current.uploadLimit+multipartOverhead)
		return nil
	}
	if c.Request.ContentLength > maxJSONBodySize {
		return newPayloadTooLargeError(maxJSONBodySize)
	}
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxJSONBodySize))
	if err != nil {
		return wrapReadError(err)
	}
	if !isStorableBody(c.ContentType(), body) {
		return errUnstorableText
	}
	c.Set(requestBodyKey, body)
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
	return nil
}

// IsStorableText reports whether PostgreSQL accepts text: valid UTF-8 without NUL.
func IsStorableText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}

func isStorableWhenUnescaped(percentEncoded string) bool {
	text, err := url.QueryUnescape(percentEncoded)
	return err == nil && IsStorableText(text)
}

func isStorableBody(contentType string, body []byte) bool {
	if contentType == gin.MIMEPOSTForm {
		return isStorableWhenUnescaped(string(body))
	}
	withoutEscapedBackslashes := bytes.ReplaceAll(body, []byte(`\\`), nil)
	return IsStorableText(string(body)) && !bytes.Contains(withoutEscapedBackslashes, []byte(`\u0000`))
}

// listFieldErrors flattens the validator's error tree. parameterName is "" inside a body.
func listFieldErrors(err error, parameterName string) []api.FieldError {
	switch cause := err.(type) { //nolint:errorlint // Each level of the tree is matched exactly.
	case openapi3.MultiError:
		var fields []api.FieldError
		for _, child := range cause {
			fields = append(fields, listFieldErrors(child, parameterName)...)
		}
		return fields
	case *openapi3filter.RequestError:
		if cause.Parameter != nil {
			parameterName = cause.Parameter.Name
		}
		if cause.Err == nil {
			return listFieldErrors(errors.New(cause.Reason), parameterName)
		}
		return listFieldErrors(cause.Err, parameterName)
	case *openapi3.SchemaError:
		field := parameterName + strings.Join(cause.JSONPointer(), ".")
		return []api.FieldError{{Field: field, Code: cause.SchemaField, Detail: cause.Reason}}
	default:
		return []api.FieldError{{Field: parameterName, Code: "format", Detail: err.Error()}}
	}
}
