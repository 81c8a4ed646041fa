package contracttest_test

import (
	"context"
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"

	"jalon.app/server/internal/apptest"
)

// unstorableTexts are refused everywhere.
var unstorableTexts = []string{"a\x00b", "a\xffb"}

// edgeTexts may be accepted or refused, but must never fail the server.
var edgeTexts = []string{"", " ", "-1", "99999999999999999999", `'"\%_`, "a:* & !(|", "🎓", strings.Repeat("é", 3000)}

var edgeJSONValues = []any{
	nil, true, -1, 0, 1 << 31, 1e300, []any{}, []any{nil}, apptest.Object{},
	"0000-01-01", "9999-12-31", "0000-01-01T00:00:00Z", "9999-12-31T23:59:59-23:00", "00000000-0000-0000-0000-000000000000",
}

// forEachOperation calls check with a function that sends a changed example as an allowed caller.
func forEachOperation(t *testing.T, check func(target operation, send func(change func(*request)) *apptest.Response)) {
	f := newFixture(t)
	for operationID, expected := range listExpectations() {
		if expected.problemCode == "storeNotConfigured" {
			continue // These answer 503 to any input; the billing tests send them malformed receipts.
		}
		check(f.operations[operationID], func(change func(*request)) (response *apptest.Response) {
			changed := f.buildRequest(f.operations[operationID], expected.overrides)
			change(&changed)
			f.runAndRollBack(func(ctx context.Context) { response = changed.send(f.clients[expected.allowed[0]].WithContext(ctx)) })
			return response
		})
	}
}

func listParameterNames(target operation, location string) []string {
	var names []string
	for _, parameter := range target.Parameters {
		if parameter.Value.In == location {
			names = append(names, parameter.Value.Name)
		}
	}
	return names
}

func getBodyProperties(target operation) openapi3.Schemas {
	if target.RequestBody == nil || target.RequestBody.Value.Content["application/json"] == nil {
		return nil
	}
	schema := target.RequestBody.Value.Content["application/json"].Schema.Value
	properties := openapi3.Schemas{}
	maps.Copy(properties, schema.Properties)
	for _, part := range schema.AllOf {
		maps.Copy(properties, part.Value.Properties)
	}
	return properties
}

func assertClientError(t *testing.T, response *apptest.Response, description string) {
	t.Helper()
	assert.Equal(t, 4, response.Status/100, "%s answered %d", description, response.Status)
}

func TestMalformedPathParameterGetsA4xx(t *testing.T) {
	forEachOperation(t, func(target operation, send func(func(*request)) *apptest.Response) {
		for _, name := range listParameterNames(target, "path") {
			for _, value := range append([]string{"not-a-uuid", "1"}, unstorableTexts...) {
				response := send(func(r *request) { r.pathParameters[name] = value })
				assertClientError(t, response, fmt.Sprintf("%s with %s=%q", target.OperationID, name, value))
			}
		}
	})
}

func TestUnstorableTextInAQueryGetsA4xx(t *testing.T) {
	forEachOperation(t, func(target operation, send func(func(*request)) *apptest.Response) {
		for _, name := range listParameterNames(target, "query") {
			for _, value := range unstorableTexts {
				response := send(func(r *request) { r.query.Set(name, value) })
				assertClientError(t, response, fmt.Sprintf("%s with %s=%q", target.OperationID, name, value))
			}
		}
	})
}

func TestUnstorableTextInABodyGetsA4xx(t *testing.T) {
	forEachOperation(t, func(target operation, send func(func(*request)) *apptest.Response) {
		for name := range getBodyProperties(target) {
			for _, value := range []json.RawMessage{[]byte(`"a\u0000b"`), []byte("\"a\xffb\"")} {
				response := send(func(r *request) { r.body[name] = value })
				assertClientError(t, response, fmt.Sprintf("%s with %s=%q", target.OperationID, name, value))
			}
		}
	})
}

func TestUnstorableTextInAFormGetsA4xx(t *testing.T) {
	f := newFixture(t)
	for _, value := range unstorableTexts {
		changed := f.buildRequest(f.operations["submitDeletionPage"], nil)
		changed.form.Set("email", value+"@example.com")

		assertClientError(t, changed.send(f.clients[anonymous]), fmt.Sprintf("submitDeletionPage with email=%q", value))
	}
}

func TestEdgeValueInAQueryNeverFailsTheServer(t *testing.T) {
	forEachOperation(t, func(target operation, send func(func(*request)) *apptest.Response) {
		for _, name := range listParameterNames(target, "query") {
			for _, value := range edgeTexts {
				response := send(func(r *request) { r.query.Set(name, value) })
				assert.Less(t, response.Status, http.StatusInternalServerError, "%s with %s=%.20q", target.OperationID, name, value)
			}
		}
	})
}

func TestEdgeValueInABodyNeverFailsTheServer(t *testing.T) {
	values := slices.Clone(edgeJSONValues)
	for _, text := range edgeTexts {
		values = append(values, text)
	}
	forEachOperation(t, func(target operation, send func(func(*request)) *apptest.Response) {
		for name := range getBodyProperties(target) {
			for _, value := range values {
				response := send(func(r *request) { r.body[name] = value })
				assert.Less(t, response.Status, http.StatusInternalServerError, "%s with %s=%.30v", target.OperationID, name, value)
			}
		}
	})
}

func TestTextAboveItsMaximumLengthGetsA422(t *testing.T) {
	forEachOperation(t, func(target operation, send func(func(*request)) *apptest.Response) {
		for name, property := range getBodyProperties(target) {
			if maxLength := property.Value.MaxLength; maxLength != nil {
				response := send(func(r *request) { r.body[name] = strings.Repeat("a", int(*maxLength)+1) })
				assert.Equal(t, http.StatusUnprocessableEntity, response.Status, "%s with a long %s", target.OperationID, name)
			}
		}
	})
}
