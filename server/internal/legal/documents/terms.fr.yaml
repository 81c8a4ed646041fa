title: Conditions d’utilisation
sections:
  - heading: Qui édite Jalon
    paragraphs:
      - Jalon est édité par $NAME, $ADDRESS. Tu peux nous écrire à $EMAIL. En créant un compte, tu acceptes ces conditions.
  - heading: Le service
    paragraphs:
      - Jalon propose des cours, des cartes mémoire, des entraînements aux examens, un forum, un éditeur de CV, des offres d’emploi et des annonces de logement.
      - Jalon n’est affilié ni à ETS ni au CFA Institute. Ses questions servent à s’entraîner et ses scores sont des estimations sans valeur officielle.
  - heading: Ton compte
    paragraphs:
      - "Il faut avoir au moins 15 ans. Un compte est personnel : donne des informations exactes et ne partage jamais un code de connexion."
  - heading: Ce que tu publies
    paragraphs:
      - Tu gardes les droits sur ce que tu publies et tu en es responsable. Tu nous autorises à le conserver et à l’afficher dans Jalon, tant qu’il y figure.
      - Nous ne tolérons ni harcèlement, ni haine, ni menace, ni contenu sexuel, ni fraude, ni spam, ni annonce discriminatoire, ni vrai sujet d’examen, ni rien d’illégal ou qui porte atteinte aux droits d’autrui.
  - heading: Modération
    paragraphs:
      - Tu peux signaler un contenu et bloquer une personne. Un message qui contient un terme interdit, ou que trois personnes signalent, peut être masqué jusqu’à son examen par l’équipe. Celle-ci peut retirer un contenu et suspendre un compte. Pour contester une décision, écris à $EMAIL.
  - heading: Emplois et logements
    paragraphs:
      - Les annonceurs sont responsables de leurs annonces. Nous les relisons avant publication, mais nous ne sommes partie à aucun contrat de travail ni à aucun bail. Ne paie jamais avant de visiter un logement, ni pour postuler.
      - Un recruteur ne peut utiliser une candidature que pour pourvoir le poste concerné.
  - heading: Jalon Premium
    paragraphs:
      - Un compte gratuit donne droit à 30 questions d’entraînement et un examen chronométré par jour, avec de la publicité. Premium supprime ces deux limites et la publicité.
      - Premium est un abonnement vendu par l’App Store ou Google Play, au prix et pour la durée affichés avant le paiement. Il se renouvelle automatiquement jusqu’à sa résiliation dans le store, au moins 24 heures avant la fin de la période. Il reste alors actif jusqu’au terme de la période payée.
      - Les demandes de rétractation et de remboursement se font auprès du store. Un abonnement sert à un seul compte Jalon à la fois. Supprimer ton compte ou l’application ne le résilie pas.
  - heading: Nos contenus
    paragraphs:
      - Les cours, cartes, questions et enregistrements sont destinés à tes propres révisions. Il est interdit de les revendre ou de les copier en masse. Nous veillons à leur exactitude et à leur disponibilité, sans pouvoir garantir un résultat à un examen ni un service sans interruption.
  - heading: Quitter Jalon
    paragraphs:
      - Tu peux supprimer ton compte à tout moment, dans les réglages ou sur notre page de suppression. La politique de confidentialité précise ce qui est effacé, et quand.
  - heading: Modifications et litiges
    paragraphs:
      - La date ci-dessus identifie la version en vigueur. Le droit français s’applique, sans réduire les droits que la loi de ton pays de résidence accorde aux consommateurs. En cas de désaccord, écris-nous d’abord ; tu peux aussi saisir un médiateur de la consommation ou un tribunal.
