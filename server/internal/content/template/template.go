// Package template expands a question template into variants, deterministically.
package template

import (
	"fmt"

	"go.yaml.in/yaml/v3"
)

// Question is a question as its author writes it, with the correct option apart from the others.
type Question struct {
	Stem            string   `yaml:"stem"`
	Correct         string   `yaml:"correct"`
	Distractors     []string `yaml:"distractors"`
	DistractorsFrom string   `yaml:"distractorsFrom"`
	Explanation     string   `yaml:"explanation"`
	Difficulty      int      `yaml:"difficulty"`
}

// Body is the text of a group or of a single question.
type Body struct {
	Passage   string     `yaml:"passage"`
	Script    string     `yaml:"script"`
	Intro     string     `yaml:"intro"`
	Questions []Question `yaml:"questions"`
}

// Template is a Body whose texts hold "{{ expression }}" placeholders.
type Template struct {
	ID           string               `yaml:"id"`
	VariantCount int                  `yaml:"variantCount"`
	Parameters   map[string]Parameter `yaml:"parameters"`
	Derived      Definitions          `yaml:"derived"`
	Constraints  []string             `yaml:"constraints"`
	Example      *Example             `yaml:"example"`
	Body         `yaml:",inline"`
}

// Parameter is a numeric range, a list of values or a table.
type Parameter struct {
	Min     float64  `yaml:"min"`
	Max     float64  `yaml:"max"`
	Step    float64  `yaml:"step"`
	Values  []any    `yaml:"values"`
	Columns []string `yaml:"columns"`
	Rows    []string `yaml:"rows"`
}

// Example is a worked example: the first question's correct option for the given parameter values.
type Example struct {
	Parameters map[string]any `yaml:"parameters"`
	Expected   string         `yaml:"expected"`
}

// Definition names the value of an expression.
type Definition struct {
	Name       string
	Expression string
}

// Definitions is a YAML mapping that keeps its order.
type Definitions []Definition

// UnmarshalYAML implements yaml.Unmarshaler.
func (definitions *Definitions) UnmarshalYAML(node *yaml.Node) error {
	if node.Kind != yaml.MappingNode {
		return fmt.Errorf("line %d: derived must be a mapping", node.Line)
	}
	for index := 0; index < len(node.Content); index += 2 {
		definition := Definition{Name: node.Content[index].Value}
		if err := node.Content[index+1].Decode(&definition.Expression); err != nil {
			return err
		}
		*definitions = append(*definitions, definition)
	}
	return nil
}
