// Package legal serves the terms of use and the privacy policy, to the app and as web pages.
package legal

import (
	"embed"
	"fmt"
	"strings"

	"go.yaml.in/yaml/v3"

	"jalon.app/server/internal/api"
)

// updatedOn is the day of the last change to a file in documents/.
const updatedOn = "2027-01-11"

//go:embed documents/*.yaml
var documentFiles embed.FS

// Operator is the legal person who runs the service.
type Operator struct {
	Name          string `env:"OPERATOR_NAME,notEmpty"`
	PostalAddress string `env:"OPERATOR_POSTAL_ADDRESS,notEmpty"`
	ContactEmail  string `env:"OPERATOR_CONTACT_EMAIL,notEmpty"`
}

// loadDocument returns a document with the operator's details in place of its placeholders.
func loadDocument(name api.LegalDocumentName, language api.Language, operator Operator) (api.LegalDocument, error) {
	path := fmt.Sprintf("documents/%s.%s.yaml", name, language)
	source, err := documentFiles.ReadFile(path)
	if err != nil {
		return api.LegalDocument{}, err
	}
	document := api.LegalDocument{UpdatedOn: updatedOn}
	if err := yaml.Unmarshal(source, &document); err != nil {
		return api.LegalDocument{}, fmt.Errorf("parse %s: %w", path, err)
	}
	replacer := strings.NewReplacer("$NAME", operator.Name, "$ADDRESS", operator.PostalAddress, "$EMAIL", operator.ContactEmail)
	for _, section := range document.Sections {
		for index, paragraph := range section.Paragraphs {
			section.Paragraphs[index] = replacer.Replace(paragraph)
		}
	}
	return document, nil
}
