package bulk

import (
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/spreadsheet"
)

var (
	externalIDColumn = spreadsheet.Column{Key: "externalId", FrenchName: "identifiant", Aliases: []string{"id", "id externe", "référence"}}

	optionKeys = []string{"optionA", "optionB", "optionC", "optionD"}

	questionColumns = []spreadsheet.Column{
		externalIDColumn,
		{Key: "exam", FrenchName: "examen", IsRequired: true},
		{Key: "part", FrenchName: "partie", Aliases: []string{"topic", "thème"}, IsRequired: true},
		{Key: "stem", FrenchName: "énoncé", Aliases: []string{"question"}, IsRequired: true},
		newOptionColumn("A"), newOptionColumn("B"), newOptionColumn("C"), newOptionColumn("D"),
		{
			Key: "correct", FrenchName: "bonne réponse", IsRequired: true,
			Aliases: []string{"answer", "correct answer", "correct option", "réponse", "réponse correcte", "solution"},
		},
		{Key: "explanation", FrenchName: "explication", Aliases: []string{"corrigé"}, IsRequired: true},
		{Key: "difficulty", FrenchName: "difficulté"},
		{Key: "status", FrenchName: "statut"},
		{Key: "group", FrenchName: "groupe", Aliases: []string{"groupId"}},
		{Key: "passage", FrenchName: "texte", Aliases: []string{"text"}},
		{Key: "transcript", FrenchName: "transcription", Aliases: []string{"script"}},
		{Key: "intro", FrenchName: "annonce"},
		{Key: "imageUrl", FrenchName: "image"},
		{Key: "audioUrl", FrenchName: "audio"},
	}

	cardColumns = []spreadsheet.Column{
		externalIDColumn,
		{Key: "front", FrenchName: "recto", Aliases: []string{"question", "term", "terme"}, IsRequired: true},
		{Key: "back", FrenchName: "verso", Aliases: []string{"answer", "réponse", "définition"}, IsRequired: true},
	}

	offerColumns = []spreadsheet.Column{
		externalIDColumn,
		{Key: "title", FrenchName: "titre", Aliases: []string{"intitulé", "poste"}, IsRequired: true},
		{Key: "profession", FrenchName: "métier", IsRequired: true},
		{Key: "companyName", FrenchName: "entreprise", Aliases: []string{"company", "société"}, IsRequired: true},
		{Key: "city", FrenchName: "ville", Aliases: []string{"lieu"}, IsRequired: true},
		{Key: "contractType", FrenchName: "contrat", Aliases: []string{"contract", "type de contrat"}, IsRequired: true},
		{Key: "description", FrenchName: "description", IsRequired: true},
		{Key: "pay", FrenchName: "rémunération", Aliases: []string{"salary", "salaire"}},
		{Key: "duration", FrenchName: "durée"},
		{Key: "remotePolicy", FrenchName: "télétravail", Aliases: []string{"remote"}},
		{Key: "startDate", FrenchName: "date de début", Aliases: []string{"début"}, IsDate: true},
		{Key: "expiresOn", FrenchName: "date limite", Aliases: []string{"deadline", "expiration", "date d'expiration"}, IsDate: true},
	}
)

func newOptionColumn(letter string) spreadsheet.Column {
	return spreadsheet.Column{
		Key: "option" + letter, FrenchName: "option " + letter, IsRequired: true,
		Aliases: []string{letter, "réponse " + letter, "choix " + letter, "answer " + letter, "choice " + letter},
	}
}

func getSchema(target Target) spreadsheet.Schema {
	switch target.Kind {
	case api.ImportFileKindCards:
		return spreadsheet.Schema{Columns: cardColumns, AcceptsAnki: true, IsFrench: target.IsFrench}
	case api.ImportFileKindOffers:
		return spreadsheet.Schema{Columns: offerColumns, IsFrench: target.IsFrench}
	default:
		return spreadsheet.Schema{Columns: questionColumns, IsFrench: target.IsFrench}
	}
}
