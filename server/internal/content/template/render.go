package template

import (
	"fmt"
	"maps"
	"slices"
	"strings"
)

const distractorCount = 3

func (e *expander) renderBody(variables scope) (Body, error) {
	body := e.template.Body
	body.Questions = make([]Question, len(e.template.Questions))
	for index, question := range e.template.Questions {
		var err error
		if body.Questions[index], err = e.renderQuestion(question, variables); err != nil {
			return Body{}, fmt.Errorf("question %d: %w", index+1, err)
		}
	}
	err := e.renderFields(variables, &body.Passage, &body.Script, &body.Intro)
	return body, err
}

func (e *expander) renderFields(variables scope, fields ...*string) error {
	for _, field := range fields {
		var err error
		if *field, err = e.renderText(*field, variables); err != nil {
			return err
		}
	}
	return nil
}

func (e *expander) renderQuestion(question Question, variables scope) (Question, error) {
	var options []string
	for _, text := range append([]string{question.Correct}, question.Distractors...) {
		option, err := e.renderText(text, variables)
		if err != nil {
			return Question{}, err
		}
		if containsOption(options, option) {
			return Question{}, fmt.Errorf("%w: option %q appears twice", errDiscarded, option)
		}
		options = append(options, option)
	}
	if question.DistractorsFrom != "" {
		var err error
		if options, err = e.appendDistractors(options, question.DistractorsFrom, variables); err != nil {
			return Question{}, fmt.Errorf("distractorsFrom %s: %w", question.DistractorsFrom, err)
		}
	}
	question.Correct, question.Distractors, question.DistractorsFrom = options[0], options[1:], ""
	variables[distractorsVariable] = question.Distractors
	err := e.renderFields(variables, &question.Stem, &question.Explanation)
	return question, err
}

// appendDistractors completes options from the choices of source ("table.column" or "name") that were not drawn.
func (e *expander) appendDistractors(options []string, source string, variables scope) ([]string, error) {
	name, _, _ := strings.Cut(source, ".")
	samplerIndex := slices.IndexFunc(e.samplers, func(s *sampler) bool { return s.name == name })
	if samplerIndex < 0 || len(e.samplers[samplerIndex].choices) == 0 {
		return nil, fmt.Errorf("%q is not a parameter with values or rows", name)
	}
	sourceSampler := e.samplers[samplerIndex]
	otherVariables := maps.Clone(variables)
	for _, choiceIndex := range e.random.Perm(len(sourceSampler.choices)) {
		if len(options) > distractorCount || choiceIndex == sourceSampler.drawnIndex {
			continue
		}
		otherVariables[name] = sourceSampler.choices[choiceIndex]
		option, err := e.renderText("{{"+source+"}}", otherVariables)
		if err != nil {
			return nil, err
		}
		if !containsOption(options, option) {
			options = append(options, option)
		}
	}
	if len(options) <= distractorCount {
		return nil, fmt.Errorf("%w: only %d distinct options", errDiscarded, len(options))
	}
	return options, nil
}

func containsOption(options []string, option string) bool {
	return slices.ContainsFunc(options, func(other string) bool { return strings.EqualFold(other, option) })
}
