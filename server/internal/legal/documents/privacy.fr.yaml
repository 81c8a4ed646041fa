title: Politique de confidentialité
sections:
  - heading: Qui est responsable
    paragraphs:
      - $NAME, $ADDRESS, est responsable du traitement de tes données personnelles. Pour toute question ou demande, écris à $EMAIL.
  - heading: Ce que nous collectons
    paragraphs:
      - "Ton compte : adresse e-mail, nom, études, ville, examen visé, langue et clés publiques de tes clés d’accès. Pour un recruteur, s’y ajoutent le nom de l’entreprise et son SIRET."
      - "Ton activité : réponses, scores, révisions de cartes, favoris, recherches enregistrées et jours d’activité."
      - "Ce que tu écris ou envoies : CV, photos, candidatures, annonces, messages, contributions au forum, votes, signalements et blocages."
      - "Ton abonnement : son identifiant dans le store et ses dates. Nous ne voyons jamais tes moyens de paiement. Nous enregistrons aussi ton adresse IP quand tu demandes un code ou que tu en saisis un faux."
  - heading: Pourquoi
    paragraphs:
      - Ces données servent à fournir le service que tu as demandé (exécution du contrat), ainsi qu’à modérer les contenus et prévenir les abus (notre intérêt légitime et nos obligations légales).
      - Nous ne vendons pas tes données et ne te suivons pas dans d’autres applications. Les seules publicités sont nos propres annonces pour Premium.
  - heading: Qui y a accès
    paragraphs:
      - Les autres membres voient ton nom avec tes contributions au forum et tes messages. Un recruteur voit la candidature et le CV que tu envoies à son offre. Notre équipe voit les contenus signalés, les annonces à valider, ainsi que les contributions et messages où un contrôle automatique repère un terme bloqué.
      - Nos prestataires d’hébergement et d’envoi d’e-mails traitent les données pour notre compte. Quand tu t’abonnes, Apple ou Google reçoit l’identifiant de ton compte et traite le paiement selon sa propre politique.
  - heading: Combien de temps
    paragraphs:
      - Nous gardons tes données tant que ton compte existe. Une candidature est effacée deux ans après sa dernière modification, et les traces de connexion contenant une adresse IP sous deux jours.
      - Quand tu supprimes ton compte, il est fermé aussitôt, et tes candidatures et annonces sont masquées. Après 28 jours, nous effaçons tes données personnelles, CV, messages et fichiers. Tes textes du forum restent, sans ton nom, sauf si tu choisis de les effacer aussi. Les identifiants d’abonnement et les décisions de modération sont conservés sans lien avec toi.
      - Ton téléphone garde une copie de tes données pour l’usage hors ligne. Te déconnecter l’efface.
  - heading: Tes droits
    paragraphs:
      - Dans les réglages, tu peux corriger ton profil, exporter tes données, désactiver les e-mails et supprimer ton compte. Tu peux aussi exercer tes droits d’accès, de rectification, d’effacement, de limitation, de portabilité et d’opposition, ou laisser des directives pour après ton décès, à $EMAIL. Tu peux déposer une réclamation auprès de la CNIL, sur cnil.fr.
