package template

import (
	"fmt"
	"strings"

	"github.com/expr-lang/expr"
	"github.com/expr-lang/expr/types"
	"github.com/expr-lang/expr/vm"
)

const (
	distractorsVariable = "distractors"
	maxNestingDepth     = 5
)

// scope maps variable names to their values in one draw.
type scope = map[string]any

// evaluator runs the expressions of one template, compiling each once.
type evaluator struct {
	options  []expr.Option
	programs map[string]*vm.Program
}

func newEvaluator(template Template) *evaluator {
	variables := types.Map{distractorsVariable: types.Any}
	for name := range template.Parameters {
		variables[name] = types.Any
	}
	for _, definition := range template.Derived {
		variables[definition.Name] = types.Any
	}
	return &evaluator{options: append(listFunctions(), expr.Env(variables)), programs: map[string]*vm.Program{}}
}

func (e *evaluator) evaluate(expression string, variables scope) (any, error) {
	program, isCompiled := e.programs[expression]
	if !isCompiled {
		var err error
		if program, err = expr.Compile(expression, e.options...); err != nil {
			return nil, err
		}
		e.programs[expression] = program
	}
	return expr.Run(program, variables)
}

// renderText replaces the placeholders of text, and those that their values hold.
func (e *evaluator) renderText(text string, variables scope) (string, error) {
	for range maxNestingDepth {
		if !strings.Contains(text, "{{") {
			return text, nil
		}
		var rendered strings.Builder
		for {
			literal, rest, hasPlaceholder := strings.Cut(text, "{{")
			rendered.WriteString(literal)
			if !hasPlaceholder {
				break
			}
			expression, tail, isClosed := strings.Cut(rest, "}}")
			if !isClosed {
				return "", fmt.Errorf("placeholder {{%s is not closed", rest)
			}
			value, err := e.evaluate(expression, variables)
			if err != nil {
				return "", fmt.Errorf("{{%s}}: %w", expression, err)
			}
			formatted, err := formatValue(value)
			if err != nil {
				return "", fmt.Errorf("{{%s}}: %w", expression, err)
			}
			rendered.WriteString(formatted)
			text = tail
		}
		text = rendered.String()
	}
	return "", fmt.Errorf("placeholders nest more than %d deep in %q", maxNestingDepth, text)
}

// renderValue renders a text or the cells of a table row, and returns a number unchanged.
func (e *evaluator) renderValue(value any, variables scope) (any, error) {
	switch typed := value.(type) {
	case string:
		return e.renderText(typed, variables)
	case tableRow:
		row := make(tableRow, len(typed))
		for column, cell := range typed {
			var err error
			if row[column], err = e.renderValue(cell, variables); err != nil {
				return nil, err
			}
		}
		return row, nil
	}
	return value, nil
}
