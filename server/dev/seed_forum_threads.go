package main

import "time"

// An authorIndex counts the student login (0) and the Premium login (1), then these members.
var forumMemberNames = []string{
	"Léna Dorval", "Samir Oukaci", "Apolline Thibert", "Noam Kessler", "Mai Trinh", "Élias Fontanel", "Awa Cissoko", "Bastien Quéré",
}

type demoReply struct {
	authorIndex, upvotes int
	body                 string
	isAccepted           bool
}

type demoThread struct {
	// subjectKeyword selects the subject whose normalized name holds it, or else the first subject.
	subjectKeyword       string
	title, body          string
	age                  time.Duration
	authorIndex, upvotes int
	replies              []demoReply
	reportReasons        []string
}

var demoThreads = []demoThread{
	{
		subjectKeyword: "anglais", age: 25 * time.Minute, authorIndex: 9, reportReasons: []string{"fraud", "fraud", "spam"},
		title: "Je passe le TOEIC à votre place", body: "Score de 900 garanti pour 150 €, paiement d’avance. Écrivez-moi en privé.",
	},
	{
		subjectKeyword: "anglais", age: 2 * time.Hour, authorIndex: 1, upvotes: 9,
		title: "Partie 3 : je décroche dès que trois personnes parlent",
		body:  "À deux voix je suis sans problème, mais à trois je ne sais plus qui a dit quoi. Vous avez une technique ?",
		replies: []demoReply{
			{authorIndex: 2, upvotes: 7, isAccepted: true, body: "Repère les prénoms dans les questions avant l’écoute. Ils sont presque toujours prononcés juste avant la réplique utile."},
			{authorIndex: 3, upvotes: 3, body: "Réécoute chaque dialogue raté avec la transcription, puis sans. Dix minutes par jour m’ont suffi."},
			{authorIndex: 6, upvotes: 1, body: "Et si tu en rates une, coche au hasard et passe à la suite, sinon tu en perds trois."},
		},
	},
	{
		subjectKeyword: "financ", age: 5 * time.Hour, authorIndex: 0, upvotes: 6,
		title: "Pourquoi le coût de la dette se calcule après impôt ?",
		body:  "Dans le CMPC, on multiplie le coût de la dette par (1 − t) mais pas celui des fonds propres. D’où vient la différence ?",
		replies: []demoReply{
			{authorIndex: 4, upvotes: 5, body: "Les intérêts sont déductibles du résultat imposable, pas les dividendes. Avec un impôt à 25 %, 100 € d’intérêts ne coûtent que 75 €."},
			{authorIndex: 7, upvotes: 2, body: "À condition que l’entreprise soit bénéficiaire : sans impôt à payer, il n’y a pas d’économie immédiate."},
		},
	},
	{
		subjectKeyword: "compta", age: 26 * time.Hour, authorIndex: 3, upvotes: 4,
		title: "Charge constatée d’avance ou charge à payer ?",
		body:  "Une assurance annuelle de 1 200 € est payée le 1er octobre et on clôture le 31 décembre. Je confonds toujours les deux écritures.",
		replies: []demoReply{
			{authorIndex: 8, upvotes: 4, isAccepted: true, body: "Tu as déjà la facture, et neuf mois concernent l’exercice suivant : c’est une charge constatée d’avance de 900 €. Débit 486, crédit 616."},
		},
	},
	{
		subjectKeyword: "droit", age: 31 * time.Hour, authorIndex: 5, upvotes: 3,
		title: "Un plan type pour le cas pratique ?",
		body:  "Je connais mon cours mais on me reproche de conclure trop vite. Comment structurez-vous votre réponse ?",
		replies: []demoReply{
			{authorIndex: 2, upvotes: 2, body: "Faits qualifiés, question de droit, règle, application, conclusion. L’application doit reprendre chaque condition de la règle, une par une."},
		},
	},
	{
		subjectKeyword: "econom", age: 50 * time.Hour, authorIndex: 6, upvotes: 2,
		title: "Élasticité-prix : faut-il garder le signe moins ?",
		body:  "Mon manuel écrit −1,5 et ma chargée de TD écrit 1,5. Laquelle des deux formes attend-on en partiel ?",
	},
	{
		subjectKeyword: "financ", age: 4 * 24 * time.Hour, authorIndex: 7, upvotes: 8,
		title: "Préparer le CFA niveau I pendant une alternance",
		body:  "Je suis en entreprise trois jours par semaine. Ceux qui l’ont fait : combien de mois avez-vous prévus ?",
		replies: []demoReply{
			{authorIndex: 4, upvotes: 6, body: "Sept mois, à dix heures par semaine. Garde le dernier mois pour les examens blancs et l’éthique."},
			{authorIndex: 1, upvotes: 2, body: "Les flashcards dans les transports comptent plus qu’on ne croit."},
		},
	},
	{
		subjectKeyword: "market", age: 6 * 24 * time.Hour, authorIndex: 9, reportReasons: []string{"spam"},
		title: "Mon code de parrainage pour une banque en ligne", body: "80 € offerts à l’ouverture du compte, demandez-moi le code.",
	},
}
