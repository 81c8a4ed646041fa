id: business-law-contracts
title: Contrats et responsabilité
cards:
- id: card-01
  front: Contrat
  back: Accord de volontés qui produit des obligations
- id: card-02
  front: Contrat synallagmatique
  back: 'Contrat aux obligations réciproques

    La vente, le bail.'
- id: card-03
  front: Contrat unilatéral
  back: 'Contrat où une seule partie s’oblige

    Le cautionnement.'
- id: card-04
  front: Contrat d’adhésion
  back: Contrat aux clauses non négociables, fixées d’avance
- id: card-05
  front: Contrat solennel
  back: Contrat dont la validité exige une forme
- id: card-06
  front: Contrat aléatoire
  back: 'Contrat dont les effets dépendent d’un événement incertain

    L’assurance.'
- id: card-07
  front: Consensualisme
  back: L’échange des consentements suffit
- id: card-08
  front: Pourparlers
  back: Négociations qui précèdent le contrat
- id: card-09
  front: Offre
  back: Proposition ferme et précise de contracter
- id: card-10
  front: Le silence vaut-il acceptation ?
  back: Non, en principe
- id: card-11
  front: Pacte de préférence
  back: Engagement de proposer d’abord le contrat au bénéficiaire
- id: card-12
  front: Promesse unilatérale
  back: Contrat qui donne au bénéficiaire le droit d’opter
- id: card-13
  front: Conditions de validité du contrat
  back: Consentement, capacité, contenu licite et certain
- id: card-14
  front: Les trois vices du consentement
  back: Erreur, dol et violence
- id: card-15
  front: Erreur, cause de nullité
  back: Méprise excusable sur une qualité essentielle
- id: card-16
  front: Une simple erreur sur la valeur annule-t-elle le contrat ?
  back: Non
- id: card-17
  front: Dol
  back: Tromperie qui détermine le consentement
- id: card-18
  front: Réticence dolosive
  back: Dissimulation intentionnelle d’une information déterminante
- id: card-19
  front: Violence, vice du consentement
  back: Contrainte qui fait craindre un mal considérable
- id: card-20
  front: Nullité relative
  back: Sanction qui protège un intérêt privé
- id: card-21
  front: Nullité absolue
  back: Sanction qui protège l’intérêt général
- id: card-22
  front: Effet de la nullité
  back: Le contrat est censé n’avoir jamais existé
- id: card-23
  front: Confirmation
  back: Renonciation à invoquer une nullité relative
- id: card-24
  front: Délai de prescription de droit commun
  back: Cinq ans
- id: card-25
  front: Clause réputée non écrite
  back: Clause écartée, le reste du contrat subsistant
- id: card-26
  front: Force obligatoire
  back: 'Le contrat tient lieu de loi aux parties

    Article 1103 du Code civil.'
- id: card-27
  front: Effet relatif
  back: Le contrat n’oblige que les parties
- id: card-28
  front: Article 1104 du Code civil
  back: Négocier, former et exécuter de bonne foi
- id: card-29
  front: Créancier
  back: Celui qui peut exiger la prestation
- id: card-30
  front: Débiteur
  back: Celui qui doit la prestation
- id: card-31
  front: Obligation de moyens
  back: Engagement d’agir avec diligence
- id: card-32
  front: Obligation de résultat
  back: Engagement d’atteindre un but précis
- id: card-33
  front: Mise en demeure
  back: Demande formelle d’exécuter
- id: card-34
  front: Exception d’inexécution
  back: Refus d’exécuter tant que l’autre n’exécute pas
- id: card-35
  front: Exécution forcée en nature
  back: Contraindre le débiteur à fournir la prestation
- id: card-36
  front: Résolution
  back: Fin du contrat pour inexécution
- id: card-37
  front: Clause résolutoire
  back: Clause qui désigne les manquements mettant fin au contrat
- id: card-38
  front: Clause pénale
  back: Indemnité forfaitaire fixée d’avance
- id: card-39
  front: Quand le juge révise-t-il une clause pénale ?
  back: Si elle est manifestement excessive ou dérisoire
- id: card-40
  front: Force majeure
  back: Événement hors de contrôle, imprévisible et irrésistible
- id: card-41
  front: Imprévision
  back: Changement imprévisible rendant l’exécution excessivement onéreuse
- id: card-42
  front: Conditions de la responsabilité civile
  back: Fait générateur, dommage et lien de causalité
- id: card-43
  front: Article 1240 du Code civil
  back: La responsabilité pour faute
- id: card-44
  front: Responsabilité du commettant
  back: L’employeur répond des fautes de ses préposés
- id: card-45
  front: Garde d’une chose
  back: Son usage, sa direction et son contrôle
- id: card-46
  front: Réparation intégrale
  back: Tout le préjudice, rien que le préjudice
- id: card-47
  front: Règle du non-cumul
  back: Entre contractants, le régime contractuel s’impose
- id: card-48
  front: Perte de chance
  back: Disparition d’une éventualité favorable
- id: card-49
  front: Vice caché
  back: Défaut non apparent qui compromet l’usage du bien vendu
- id: card-50
  front: Qui doit prouver une obligation ?
  back: Celui qui en réclame l’exécution
