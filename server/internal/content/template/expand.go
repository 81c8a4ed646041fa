package template

import (
	"crypto/sha256"
	"errors"
	"fmt"
	"maps"
	"math/rand/v2"
	"slices"
	"strings"
)

const (
	maxDrawsPerVariant = 3000
	// drawsPerTolerance is the number of discarded draws after which more used rows become eligible.
	drawsPerTolerance = 40
)

// errDiscarded marks a draw that yields no variant, as opposed to a faulty template.
var errDiscarded = errors.New("draw discarded")

type expander struct {
	*evaluator
	template    Template
	samplers    []*sampler
	random      *rand.Rand
	seenAnswers map[string]bool
}

// Expand checks the worked example, if any, and returns template.VariantCount variants.
func Expand(template Template) ([]Body, error) {
	if len(template.Questions) == 0 {
		return nil, errors.New("questions is empty")
	}
	e := &expander{
		evaluator:   newEvaluator(template),
		template:    template,
		random:      rand.New(rand.NewChaCha8(sha256.Sum256([]byte(template.ID)))),
		seenAnswers: map[string]bool{},
	}
	for _, name := range slices.Sorted(maps.Keys(template.Parameters)) {
		parameterSampler, err := newSampler(name, template.Parameters[name])
		if err != nil {
			return nil, fmt.Errorf("parameter %s: %w", name, err)
		}
		e.samplers = append(e.samplers, parameterSampler)
	}
	if template.Example != nil {
		if err := e.checkExample(*template.Example); err != nil {
			return nil, fmt.Errorf("example: %w", err)
		}
	}
	var variants []Body
	for len(variants) < template.VariantCount {
		variant, err := e.findVariant()
		if errors.Is(err, errDiscarded) {
			return nil, fmt.Errorf("only %d of %d variants exist; last %w", len(variants), template.VariantCount, err)
		} else if err != nil {
			return nil, err
		}
		variants = append(variants, variant)
	}
	return variants, checkAnswersVary(variants)
}

func (e *expander) findVariant() (variant Body, err error) {
	for drawIndex := range maxDrawsPerVariant {
		variant, err = e.drawVariant(drawIndex / drawsPerTolerance)
		if !errors.Is(err, errDiscarded) {
			break
		}
	}
	return variant, err
}

func (e *expander) drawVariant(tolerance int) (Body, error) {
	variables := scope{}
	for _, parameterSampler := range e.samplers {
		variables[parameterSampler.name] = parameterSampler.drawValue(e.random, tolerance)
	}
	if err := e.completeScope(variables); err != nil {
		return Body{}, err
	}
	if err := e.checkConstraints(variables); err != nil {
		return Body{}, err
	}
	variant, err := e.renderBody(variables)
	if err != nil {
		return Body{}, err
	}
	var answers []string
	for _, question := range variant.Questions {
		answers = append(answers, question.Correct)
	}
	answerKey := strings.Join(answers, "\n")
	if e.seenAnswers[answerKey] {
		return Body{}, fmt.Errorf("%w: an earlier variant has the correct answers %q", errDiscarded, answers)
	}
	e.seenAnswers[answerKey] = true
	for _, parameterSampler := range e.samplers {
		parameterSampler.recordUse()
	}
	return variant, nil
}

// completeScope adds the derived values to variables, then renders the placeholders of its cells.
func (e *expander) completeScope(variables scope) error {
	for _, definition := range e.template.Derived {
		value, err := e.evaluate(definition.Expression, variables)
		if err != nil {
			return fmt.Errorf("derived %s: %w", definition.Name, err)
		}
		variables[definition.Name] = value
	}
	for _, parameterSampler := range e.samplers {
		value, err := e.renderValue(variables[parameterSampler.name], variables)
		if err != nil {
			return fmt.Errorf("parameter %s: %w", parameterSampler.name, err)
		}
		variables[parameterSampler.name] = value
	}
	return nil
}

func (e *expander) checkConstraints(variables scope) error {
	for _, constraint := range e.template.Constraints {
		value, err := e.evaluate(constraint, variables)
		if err != nil {
			return fmt.Errorf("constraint %q: %w", constraint, err)
		}
		isMet, isBoolean := value.(bool)
		if !isBoolean {
			return fmt.Errorf("constraint %q gives %v; expected a boolean", constraint, value)
		}
		if !isMet {
			return fmt.Errorf("%w: constraint %q is false", errDiscarded, constraint)
		}
	}
	return nil
}

func (e *expander) checkExample(example Example) error {
	variables := scope{}
	for _, parameterSampler := range e.samplers {
		value, isGiven := example.Parameters[parameterSampler.name]
		if row, isRow := parameterSampler.findRow(value); isRow {
			value = row
		} else if !isGiven {
			value = parameterSampler.drawValue(rand.New(rand.NewPCG(0, 0)), 0)
		}
		variables[parameterSampler.name] = value
	}
	if err := e.completeScope(variables); err != nil {
		return err
	}
	actual, err := e.renderText(e.template.Questions[0].Correct, variables)
	if err != nil {
		return err
	}
	if strings.TrimSpace(actual) != strings.TrimSpace(example.Expected) {
		return fmt.Errorf("the template gives %q; expected %q", actual, example.Expected)
	}
	return nil
}

func checkAnswersVary(variants []Body) error {
	if len(variants) < 2 {
		return nil
	}
	for index, first := range variants[0].Questions {
		hasOtherAnswer := func(variant Body) bool { return variant.Questions[index].Correct != first.Correct }
		if !slices.ContainsFunc(variants, hasOtherAnswer) {
			return fmt.Errorf("question %d has the correct answer %q in every variant", index+1, first.Correct)
		}
	}
	return nil
}
