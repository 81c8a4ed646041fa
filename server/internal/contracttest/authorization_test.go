// Package contracttest_test calls every operation of openapi.yaml, as every kind of caller and with bad input.
package contracttest_test

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/httpapi"
)

func TestEveryOperationHasAnExpectation(t *testing.T) {
	contract, err := httpapi.LoadContract()
	require.NoError(t, err)

	assert.ElementsMatch(t, slices.Collect(maps.Keys(listOperations(contract.Document))), slices.Collect(maps.Keys(listExpectations())))
}

func TestEveryRequestBodyHasAnExample(t *testing.T) {
	contract, err := httpapi.LoadContract()
	require.NoError(t, err)

	for operationID, described := range listOperations(contract.Document) {
		if described.RequestBody == nil {
			continue
		}
		for _, mediaType := range described.RequestBody.Value.Content {
			assert.NotNil(t, mediaType.Example, operationID)
		}
	}
}

func getProblemCode(response *apptest.Response) string {
	var body api.Problem
	if response.Status < http.StatusBadRequest || json.Unmarshal(response.Body, &body) != nil {
		return ""
	}
	return body.Code
}

// hashTable returns a digest of every row of table.
func (f *fixture) hashTable(ctx context.Context, table string) string {
	var digest string
	require.NoError(f.t, f.DB.With(ctx).Raw("SELECT md5(coalesce(string_agg(t::text, '' ORDER BY t::text), '')) FROM "+table+" t").Scan(&digest).Error)
	return digest
}

func (f *fixture) checkCaller(ctx context.Context, operationID string, expected expectation, name caller) {
	sendRequest := func() *apptest.Response {
		return f.buildRequest(f.operations[operationID], expected.overrides).send(f.clients[name].WithContext(ctx))
	}
	describe := func(response *apptest.Response) string {
		return fmt.Sprintf("%s as %s answered %d %.200s", operationID, name, response.Status, response.Body)
	}
	isTokenOptional := f.operations[operationID].Extensions["x-access"] == "optional"
	switch {
	case slices.Contains(expected.allowed, name):
		response := sendRequest()
		assert.Equal(f.t, expected.problemCode, getProblemCode(response), describe(response))
	case name == closedAccount:
		response := sendRequest()
		assert.Equal(f.t, "accountClosed", getProblemCode(response), describe(response))
	case name == anonymous && !isTokenOptional:
		response := sendRequest()
		assert.Equal(f.t, "unauthenticated", getProblemCode(response), describe(response))
	case expected.unchangedTable != "":
		before := f.hashTable(ctx, expected.unchangedTable)
		response := sendRequest()
		assert.Equal(f.t, before, f.hashTable(ctx, expected.unchangedTable), describe(response))
	default:
		response := sendRequest()
		assert.Contains(f.t, []string{"forbidden", "notFound", cmp.Or(expected.denialCode, "forbidden")}, getProblemCode(response), describe(response))
	}
}

func TestEveryOperationAdmitsOnlyItsCallers(t *testing.T) {
	f := newFixture(t)
	for operationID, expected := range listExpectations() {
		for _, name := range everyone {
			f.runAndRollBack(func(ctx context.Context) { f.checkCaller(ctx, operationID, expected, name) })
		}
	}
}
