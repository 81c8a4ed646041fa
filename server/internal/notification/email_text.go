package notification

import (
	"fmt"
	"strings"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/mail"
)

// emailText holds two format strings, which both take the offer's title.
type emailText struct{ subject, body string }

type emailTexts struct {
	greeting                       string
	application                    emailText
	byStatus                       map[string]emailText
	otherStatus                    emailText
	recruiterFooter, studentFooter string
}

var emailTextsByLanguage = map[api.Language]emailTexts{
	api.LanguageFr: {
		greeting:    "Bonjour,",
		application: emailText{"Nouvelle candidature : %s", "Vous avez reçu une candidature pour « %s ». Le CV et le message vous attendent dans l’espace recruteur de Jalon."},
		byStatus: map[string]emailText{
			"viewed":      {"Candidature consultée : %s", "Le recruteur a ouvert ta candidature pour « %s »."},
			"shortlisted": {"Tu es en présélection : %s", "Bonne nouvelle : ta candidature pour « %s » est présélectionnée. Le recruteur peut te joindre aux coordonnées de ton CV."},
			"rejected":    {"Réponse à ta candidature : %s", "Ta candidature pour « %s » n’a pas été retenue. D’autres offres t’attendent dans Jalon."},
		},
		otherStatus:     emailText{"Du nouveau pour ta candidature : %s", "Le statut de ta candidature pour « %s » a changé. Retrouve-le dans Jalon."},
		recruiterFooter: "Pour ne plus recevoir ces e-mails, désactivez-les dans les réglages de Jalon.",
		studentFooter:   "Pour ne plus recevoir ces e-mails, désactive-les dans les réglages de Jalon.",
	},
	api.LanguageEn: {
		greeting:    "Hello,",
		application: emailText{"New application: %s", "You have received an application for “%s”. The CV and the message are in Jalon’s recruiter space."},
		byStatus: map[string]emailText{
			"viewed":      {"Application viewed: %s", "The recruiter has opened your application for “%s”."},
			"shortlisted": {"You are shortlisted: %s", "Good news: your application for “%s” is shortlisted. The recruiter can reach you with the details on your CV."},
			"rejected":    {"An answer to your application: %s", "Your application for “%s” was not selected. More offers are waiting in Jalon."},
		},
		otherStatus:     emailText{"News of your application: %s", "The status of your application for “%s” has changed. See it in Jalon."},
		recruiterFooter: englishFooter,
		studentFooter:   englishFooter,
	},
}

const englishFooter = "To stop these e-mails, turn them off in Jalon’s settings."

func composeEmail(notification Notification, recipient account.User) mail.Message {
	texts := emailTextsByLanguage[recipient.Language]
	text, footer := texts.otherStatus, texts.studentFooter
	if notification.Kind == KindApplication {
		text, footer = texts.application, texts.recruiterFooter
	} else if statusText, isKnown := texts.byStatus[notification.Outcome]; isKnown {
		text = statusText
	}
	title := strings.Join(strings.Fields(notification.Title), " ")
	return mail.Message{
		To:      recipient.Email,
		Subject: fmt.Sprintf(text.subject, title),
		Text:    strings.Join([]string{texts.greeting, fmt.Sprintf(text.body, title), footer}, "\n\n") + "\n",
	}
}
