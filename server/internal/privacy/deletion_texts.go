package privacy

import "jalon.app/server/internal/api"

// deletionTexts holds the deletion page's wording, and a message under the code of each expected problem.
var deletionTexts = map[api.Language]map[string]string{
	api.LanguageEn: {
		"title":               "Delete your Jalon account",
		"consequences":        "Your account closes at once, for good. After 28 days we erase your profile, progress, CVs, applications, messages and files. Your forum text stays under “deleted user”, unless you choose to erase it too.",
		"subscription":        "Deleting an account does not cancel Premium. Cancel it in the App Store or Google Play, or the store will keep billing you.",
		"emailLabel":          "E-mail address of the account",
		"sendCode":            "Send me a code",
		"codeLabel":           "6-digit code sent to",
		"erasePosts":          "Erase my posts too",
		"confirm":             "Delete my account",
		"restart":             "Ask for a new code",
		"closed":              "Your account is closed. Its data will be erased within 28 days.",
		"noAccount":           "No Jalon account uses this address, so there is nothing to delete.",
		"invalidEmail":        "This e-mail address is not valid.",
		"wrongCode":           "That code is wrong or has expired.",
		"tooManyWrongCodes":   "Too many wrong codes. Try again later.",
		"tooManyCodeRequests": "Too many codes requested. Try again in 15 minutes.",
		"mailUnavailable":     "The e-mail could not be sent. Try again in a moment.",
	},
	api.LanguageFr: {
		"title":               "Supprimer ton compte Jalon",
		"consequences":        "Ton compte est fermé aussitôt, définitivement. Après 28 jours, nous effaçons ton profil, ta progression, tes CV, candidatures, messages et fichiers. Tes textes du forum restent, sans ton nom, sauf si tu choisis de les effacer aussi.",
		"subscription":        "Supprimer un compte ne résilie pas Premium. Résilie-le dans l’App Store ou Google Play, sinon le store continuera de te facturer.",
		"emailLabel":          "Adresse e-mail du compte",
		"sendCode":            "Recevoir un code",
		"codeLabel":           "Code à 6 chiffres envoyé à",
		"erasePosts":          "Effacer aussi mes messages du forum",
		"confirm":             "Supprimer mon compte",
		"restart":             "Demander un nouveau code",
		"closed":              "Ton compte est fermé. Ses données seront effacées sous 28 jours.",
		"noAccount":           "Aucun compte Jalon n’utilise cette adresse. Il n’y a donc rien à supprimer.",
		"invalidEmail":        "Cette adresse e-mail n’est pas valide.",
		"wrongCode":           "Ce code est incorrect ou a expiré.",
		"tooManyWrongCodes":   "Trop de codes incorrects. Réessaie plus tard.",
		"tooManyCodeRequests": "Trop de codes demandés. Réessaie dans 15 minutes.",
		"mailUnavailable":     "L’e-mail n’a pas pu être envoyé. Réessaie dans un instant.",
	},
}
