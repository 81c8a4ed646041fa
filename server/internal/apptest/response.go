package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
)

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := loadContract()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(contract.Document)
})

// Response is a recorded answer.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// RequireSuccess fails the test unless the status is 2xx.
func (r *Response) RequireSuccess() *Response {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "%s", r.Body)
	return r
}

// RequireProblem fails the test unless the answer is the given problem, which it returns.
func (r *Response) RequireProblem(expectedStatus int, expectedCode string) api.Problem {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "%s", r.Body)
	var actual api.Problem
	require.NoError(r.t, json.Unmarshal(r.Body, &actual))
	require.Equal(r.t, expectedCode, actual.Code, "%s", r.Body)
	return actual
}

// Decode returns the JSON body of a response, and fails the test unless the status is 2xx.
func Decode[Body any](response *Response) Body {
	response.t.Helper()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.RequireSuccess().Body, &body))
	return body
}

func (r *Response) checkAgainstContract(request *http.Request) {
	if _, isBenchmark := r.t.(*testing.B); isBenchmark {
		return
	}
	router, err := loadContractRouter()
	require.NoError(r.t, err)
	route, pathParameters, err := router.FindRoute(request)
	if err != nil {
		assert.Equal(r.t, http.StatusNotFound, r.Status, "%s %s is not in openapi.yaml", request.Method, request.URL)
		return
	}
	err = openapi3filter.ValidateResponse(r.t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Body:                   io.NopCloser(bytes.NewReader(r.Body)),
		Options:                &openapi3filter.Options{ExcludeResponseBody: !strings.Contains(r.Header.Get("Content-Type"), "json")},
	})
	assert.NoError(r.t, err, "the response to %s %s breaks openapi.yaml", request.Method, request.URL)
}
