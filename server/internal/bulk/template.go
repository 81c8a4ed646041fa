package bulk

import (
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/content"
	"jalon.app/server/internal/spreadsheet"
)

// BuildTemplate returns a CSV file with every column and valid example rows. They have no IDs,
// so that an editor who types over them never overwrites an earlier import.
func BuildTemplate(target Target) []byte {
	writer := spreadsheet.NewWriter(getSchema(target))
	switch target.Kind {
	case api.ImportFileKindCards:
		writer.WriteRow(spreadsheet.Cells{"front": "deadline", "back": "date limite\nThe deadline is Friday."})
		writer.WriteRow(spreadsheet.Cells{"front": "invoice", "back": "facture"})
	case api.ImportFileKindOffers:
		writer.WriteRow(spreadsheet.Cells{
			"title": "Exemple : assistant contrôle de gestion", "profession": "Contrôle de gestion", "companyName": "Entreprise exemple",
			"city": "Lyon", "contractType": "stage", "description": "Remplacez cette ligne par votre offre.",
			"pay": "1 200 € par mois", "duration": "6 mois", "remotePolicy": "hybride",
		})
	default:
		for _, item := range listExampleQuestions() {
			writeQuestionItem(writer, item)
		}
	}
	return writer.Bytes()
}

func listExampleQuestions() []content.GroupInput {
	newPrompt := func(stem string, correctIndex int, explanation string, options ...string) content.PromptInput {
		return content.PromptInput{Stem: stem, Options: options, CorrectIndex: correctIndex, Explanation: explanation, Difficulty: 1}
	}
	newItem := func(exam content.Exam, part, passage string, prompts ...content.PromptInput) content.GroupInput {
		return content.GroupInput{
			Classification: content.Classification{Exam: exam, Part: part}, MaterialInput: content.MaterialInput{Passage: passage},
			Status: content.StatusDraft, Questions: prompts,
		}
	}
	const notice = "The cafeteria will be closed on Monday while its floor is replaced."
	return []content.GroupInput{
		newItem(content.ExamTOEIC, "5", "",
			newPrompt("Please send the report _____ Friday.", 1, "**By** marque une échéance.", "until", "by", "since", "during")),
		newItem(content.ExamCFA, "fixedIncome", "",
			newPrompt("When its yield rises, the price of a fixed-rate bond:", 0, "Le prix varie en sens inverse du taux.",
				"falls", "rises", "stays the same", "moves to par")),
		// Two rows with the same passage form one group.
		newItem(content.ExamTOEIC, "7", notice,
			newPrompt("When will the cafeteria be closed?", 0, "Le texte dit **on Monday**.", "On Monday", "On Friday", "All week", "At noon")),
		newItem(content.ExamTOEIC, "7", notice,
			newPrompt("Why will it be closed?", 2, "Le sol va être remplacé.", "For a holiday", "For a party", "For renovation", "For training")),
	}
}
