package contracttest_test

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"net/url"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/apptest"
)

const formContentType = "application/x-www-form-urlencoded"

type operation struct {
	*openapi3.Operation
	method, path string
}

func listOperations(document *openapi3.T) map[string]operation {
	operations := map[string]operation{}
	for path, pathItem := range document.Paths.Map() {
		for method, description := range pathItem.Operations() {
			operations[description.OperationID] = operation{Operation: description, method: method, path: path}
		}
	}
	return operations
}

// resourceByCollection names the fixture's resource for the {id} that follows a path segment.
var resourceByCollection = map[string]string{
	"applications": "application", "attempts": "attempt", "blocked-terms": "blockedTerm", "blocks": "user",
	"card-reviews": "cardReview", "cards": "card", "cvs": "cv", "decks": "deck", "housing-listings": "listing",
	"media": "privateImage", "messages": "message", "mistake-cards": "mistakeCard", "notes": "note",
	"notifications": "notification", "offers": "offer", "passkeys": "passkey", "posts": "post",
	"questions": "draftQuestion", "saved-searches": "savedSearch", "subjects": "subject",
	"suspensions": "suspendedUser", "threads": "thread",
}

// resourceByField names the fixture's resource for a body field or a named path parameter.
var resourceByField = map[string]string{
	"cardId": "card", "cvId": "cv", "listingId": "listing", "offerId": "offer", "participantId": "recruiter",
	"postId": "post", "questionId": "question", "subjectId": "subject", "userId": "user",
}

type request struct {
	method string
	// path still holds its {parameters}.
	path           string
	pathParameters map[string]string
	query          url.Values
	body           apptest.Object
	form           url.Values
	file           []byte
}

// buildRequest returns the operation's example, pointed at the fixture's resources.
// An override is a query parameter, a path parameter or a body field; the value "@name" is that resource's ID.
func (f *fixture) buildRequest(target operation, overrides apptest.Object) request {
	built := request{method: target.method, path: target.path, pathParameters: map[string]string{}, query: url.Values{}}
	segments := strings.Split(target.path, "/")
	for index, segment := range segments {
		if segment == "{id}" {
			built.pathParameters["id"] = f.ids[resourceByCollection[segments[index-1]]]
		} else if name, isParameter := strings.CutPrefix(strings.TrimSuffix(segment, "}"), "{"); isParameter {
			built.pathParameters[name] = f.ids[resourceByField[name]]
		}
	}
	if target.RequestBody != nil && target.RequestBody.Value.Content["application/json"] != nil {
		built.body = maps.Clone(target.RequestBody.Value.Content["application/json"].Example.(apptest.Object))
		delete(built.body, "id")
		for field := range built.body {
			if name, isReference := resourceByField[field]; isReference {
				built.body[field] = f.ids[name]
			}
		}
	}
	if target.RequestBody != nil && target.RequestBody.Value.Content[formContentType] != nil {
		built.form = url.Values{}
		for field, value := range target.RequestBody.Value.Content[formContentType].Example.(apptest.Object) {
			built.form.Set(field, fmt.Sprint(value))
		}
	}
	for name, value := range overrides {
		value = f.resolveReference(value)
		switch {
		case name == "file":
			built.file = value.([]byte)
		case target.Parameters.GetByInAndName("query", name) != nil:
			built.query.Set(name, value.(string))
		case target.Parameters.GetByInAndName("path", name) != nil:
			built.pathParameters[name] = value.(string)
		default:
			built.body[name] = value
		}
	}
	return built
}

func (f *fixture) resolveReference(value any) any {
	if list, isList := value.([]string); isList {
		return []any{f.resolveReference(list[0])}
	}
	if text, isText := value.(string); isText && strings.HasPrefix(text, "@") {
		return f.ids[text[1:]]
	}
	return value
}

func (r request) send(client *apptest.Client) *apptest.Response {
	path := r.path
	for name, value := range r.pathParameters {
		path = strings.Replace(path, "{"+name+"}", url.PathEscape(value), 1)
	}
	path += "?" + r.query.Encode()
	switch {
	case r.file != nil:
		return client.Upload(path, "upload.csv", r.file)
	case r.form != nil:
		return client.WithHeader("Content-Type", formContentType).Send(r.method, path, []byte(r.form.Encode()))
	case r.body != nil:
		return client.Send(r.method, path, r.body)
	default:
		return client.Send(r.method, path, nil)
	}
}

var errRollback = errors.New("roll back")

// runAndRollBack undoes what run does through ctx, so that each call meets the same fixture.
func (f *fixture) runAndRollBack(run func(ctx context.Context)) {
	err := f.DB.Transaction(f.t.Context(), func(ctx context.Context) error {
		run(ctx)
		return errRollback
	})
	require.ErrorIs(f.t, err, errRollback)
}
