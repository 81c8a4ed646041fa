package bank

import (
	"fmt"

	"jalon.app/server/internal/content"
	"jalon.app/server/internal/content/template"
)

const (
	maxCalculationVariantCount = 50
	maxLanguageVariantCount    = 20
)

type questionFile struct {
	Exam       content.Exam        `yaml:"exam"`
	Part       string              `yaml:"part"`
	Collection string              `yaml:"collection"`
	Questions  []authoredQuestion  `yaml:"questions"`
	Groups     []authoredGroup     `yaml:"groups"`
	Templates  []template.Template `yaml:"templates"`
}

type authoredQuestion struct {
	ID                string `yaml:"id"`
	Image             string `yaml:"image"`
	Passage           string `yaml:"passage"`
	template.Question `yaml:",inline"`
}

type authoredGroup struct {
	ID            string `yaml:"id"`
	template.Body `yaml:",inline"`
}

func (b *Bank) readQuestions(filePath string, data []byte) error {
	var file questionFile
	if err := decodeYAML(data, &file); err != nil {
		return err
	}
	class := content.Classification{Exam: file.Exam, Part: file.Part, Collection: file.Collection}
	for _, question := range file.Questions {
		body := template.Body{Passage: question.Passage, Questions: []template.Question{question.Question}}
		item := newItem(question.ID, filePath, class, body)
		item.Material.ImageURL = question.Image
		b.addItem(item)
	}
	for _, group := range file.Groups {
		b.addItem(newItem(group.ID, filePath, class, group.Body))
	}
	for _, questionTemplate := range file.Templates {
		b.addVariants(filePath, class, questionTemplate)
	}
	return nil
}

func (b *Bank) addItem(item Item) {
	b.registerID(item.Path, item.ID)
	b.Items = append(b.Items, item)
}

func (b *Bank) addVariants(filePath string, class content.Classification, questionTemplate template.Template) {
	id := questionTemplate.ID
	b.registerID(filePath, id)
	maxVariantCount := maxLanguageVariantCount
	if class.Exam == content.ExamCFA {
		maxVariantCount = maxCalculationVariantCount
		if questionTemplate.Example == nil {
			b.addError(filePath, id, "a calculation template needs an example")
		}
	}
	if count := questionTemplate.VariantCount; count < 1 || count > maxVariantCount {
		b.addError(filePath, id, "variantCount is %d; expected 1 to %d", count, maxVariantCount)
		return
	}
	variants, err := template.Expand(questionTemplate)
	if err != nil {
		b.addError(filePath, id, "%v", err)
		return
	}
	class.TemplateID = id
	for index, variant := range variants {
		b.addItem(newItem(fmt.Sprintf("%s-v%d", id, index+1), filePath, class, variant))
	}
}
