// Package webpage renders the server's few public HTML pages in one layout.
package webpage

import (
	"bytes"
	"context"
	_ "embed"
	"fmt"
	"html/template"

	"golang.org/x/text/language"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/httpapi"
)

//go:embed layout.html
var layoutSource string

var languageMatcher = language.NewMatcher([]language.Tag{language.French, language.English})

// Page is the data of the layout. The page's own template reads Content.
type Page struct {
	Language api.Language
	Title    string
	Content  any
}

// MustParse returns the layout around source, which defines the template "content".
func MustParse(source string) *template.Template {
	return template.Must(template.New("page").Parse(layoutSource + source))
}

// Render executes a template from MustParse.
func Render(pageTemplate *template.Template, page Page) (api.WebPageTextHTMLResponse, error) {
	var html bytes.Buffer
	if err := pageTemplate.Execute(&html, page); err != nil {
		return api.WebPageTextHTMLResponse{}, fmt.Errorf("render page %q: %w", page.Title, err)
	}
	return api.WebPageTextHTMLResponse{Body: &html, ContentLength: int64(html.Len())}, nil
}

// SelectLanguage returns requested, or else the language that the request's Accept-Language prefers.
func SelectLanguage(ctx context.Context, requested *api.Language) api.Language {
	if requested != nil {
		return *requested
	}
	_, index := language.MatchStrings(languageMatcher, httpapi.GetRequest(ctx).Header.Get("Accept-Language"))
	return []api.Language{api.LanguageFr, api.LanguageEn}[index]
}
