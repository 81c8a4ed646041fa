id: accounting-basics
title: Comptes annuels et partie double
cards:
- id: card-01
  front: Les trois comptes annuels
  back: Bilan, compte de résultat et annexe
- id: card-02
  front: PCG
  back: Plan comptable général
- id: card-03
  front: Qui établit le PCG ?
  back: L’Autorité des normes comptables
- id: card-04
  front: Bilan
  back: État du patrimoine à une date
- id: card-05
  front: Compte de résultat
  back: Produits et charges d’un exercice
- id: card-06
  front: Rôle de l’annexe
  back: Compléter et expliquer les comptes
- id: card-07
  front: Exercice comptable
  back: 'Période entre deux clôtures

    Il dure en principe douze mois.'
- id: card-08
  front: Que montre l’actif ?
  back: L’emploi des ressources
- id: card-09
  front: Que montre le passif ?
  back: L’origine des ressources
- id: card-10
  front: Immobilisation incorporelle
  back: 'Actif durable sans substance physique

    Un brevet, un logiciel.'
- id: card-11
  front: Immobilisation corporelle
  back: 'Actif physique utilisé durablement

    Un camion, un bâtiment.'
- id: card-12
  front: Immobilisation financière
  back: 'Titre ou créance conservé durablement

    Des titres de participation.'
- id: card-13
  front: Actif circulant
  back: Stocks, créances, placements et disponibilités
- id: card-14
  front: Capitaux propres
  back: Apports, réserves, report à nouveau et résultat, surtout
- id: card-15
  front: 'Actif de 80, dettes de 50 : capitaux propres'
  back: '30'
- id: card-16
  front: 'Produits de 120, charges de 135 : résultat'
  back: Une perte de 15
- id: card-17
  front: Place du résultat au bilan
  back: Dans les capitaux propres
- id: card-18
  front: Un emprunt reçu est-il un produit ?
  back: Non, c’est une dette
- id: card-19
  front: Principe de prudence
  back: Constater les pertes probables, pas les gains espérés
- id: card-20
  front: Coût historique
  back: Les biens restent à leur valeur d’entrée
- id: card-21
  front: Indépendance des exercices
  back: Chaque opération est rattachée à sa période
- id: card-22
  front: Permanence des méthodes
  back: Garder les mêmes règles d’une année à l’autre
- id: card-23
  front: Continuité d’exploitation
  back: On suppose que l’activité se poursuit
- id: card-24
  front: Non-compensation
  back: Ne pas fondre actifs et passifs, ni charges et produits
- id: card-25
  front: Partie double
  back: Total des débits = total des crédits
- id: card-26
  front: Un actif augmente au…
  back: Débit
- id: card-27
  front: Une dette augmente au…
  back: Crédit
- id: card-28
  front: Une charge augmente au…
  back: Débit
- id: card-29
  front: Un produit augmente au…
  back: Crédit
- id: card-30
  front: 'Débits de 900, crédits de 650 : solde'
  back: Débiteur de 250
- id: card-31
  front: Classe 1
  back: Comptes de capitaux
- id: card-32
  front: Classe 2
  back: Comptes d’immobilisations
- id: card-33
  front: Classe 3
  back: Comptes de stocks et d’en-cours
- id: card-34
  front: Classe 4
  back: Comptes de tiers
- id: card-35
  front: Classe 5
  back: Comptes financiers
- id: card-36
  front: Classe 6
  back: Comptes de charges
- id: card-37
  front: Classe 7
  back: Comptes de produits
- id: card-38
  front: Compte 101
  back: Capital
- id: card-39
  front: Compte 164
  back: Emprunts auprès des établissements de crédit
- id: card-40
  front: Compte 512
  back: Banques
- id: card-41
  front: Que signifie un solde créditeur du compte 512 ?
  back: Un découvert bancaire
- id: card-42
  front: La caisse peut-elle être créditrice ?
  back: Non, jamais
- id: card-43
  front: Écriture d’un emprunt reçu
  back: Débit 512, crédit 164
- id: card-44
  front: Journal
  back: Registre chronologique des écritures
- id: card-45
  front: Grand livre
  back: Ensemble des comptes et de leurs mouvements
- id: card-46
  front: Balance
  back: Liste des comptes avec totaux et soldes
- id: card-47
  front: Pièce justificative
  back: 'Document qui prouve une opération

    Une facture, un relevé.'
- id: card-48
  front: Lettrage
  back: Association d’une facture à son règlement
- id: card-49
  front: Rapprochement bancaire
  back: Comparaison du compte 512 et du relevé
- id: card-50
  front: Contrepassation
  back: Annulation par une écriture inverse
