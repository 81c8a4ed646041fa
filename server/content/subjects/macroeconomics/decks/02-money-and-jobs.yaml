id: macroeconomics-money-and-jobs
title: Inflation et chômage
cards:
- id: card-01
  front: Les trois fonctions de la monnaie
  back: Unité de compte, moyen d’échange, réserve de valeur
- id: card-02
  front: Monnaie fiduciaire
  back: Les billets et, au sens large, les pièces
- id: card-03
  front: Monnaie scripturale
  back: Les sommes inscrites sur les comptes
- id: card-04
  front: Agrégat M1
  back: Billets, pièces et dépôts à vue
- id: card-05
  front: Monnaie centrale
  back: Billets et réserves des banques à la banque centrale
- id: card-06
  front: Comment une banque crée-t-elle de la monnaie ?
  back: En accordant un crédit
- id: card-07
  front: Effet monétaire du remboursement d’un crédit bancaire
  back: De la monnaie est détruite
- id: card-08
  front: Inflation
  back: Hausse générale et durable des prix
- id: card-09
  front: Désinflation
  back: Baisse du taux d’inflation
- id: card-10
  front: Déflation
  back: Baisse générale et durable des prix
- id: card-11
  front: Stagflation
  back: Forte inflation et activité stagnante
- id: card-12
  front: Indice des prix à la consommation
  back: Indice du prix d’un panier représentatif
- id: card-13
  front: Inflation sous-jacente
  back: Inflation hors prix les plus volatils
- id: card-14
  front: 'Indice de 120 à 126 : inflation'
  back: 5 %
- id: card-15
  front: Inflation par la demande
  back: Les dépenses excèdent les capacités de production
- id: card-16
  front: Inflation par les coûts
  back: Les entreprises répercutent des coûts en hausse
- id: card-17
  front: Boucle prix-salaires
  back: Prix et salaires se poussent mutuellement à la hausse
- id: card-18
  front: Équation quantitative
  back: M × V = P × Y
- id: card-19
  front: Neutralité de la monnaie
  back: Elle agit sur les prix, pas sur la production
- id: card-20
  front: 'Taux nominal 5 %, inflation 3 % : taux réel'
  back: Environ 2 %
- id: card-21
  front: Qui gagne à une inflation imprévue ?
  back: Les emprunteurs à taux fixe
- id: card-22
  front: Objectif principal de la BCE
  back: La stabilité des prix
- id: card-23
  front: Taux directeur
  back: Taux fixé par la banque centrale pour les banques
- id: card-24
  front: Effet d’une hausse des taux directeurs
  back: Le crédit, la demande et l’inflation ralentissent
- id: card-25
  front: Assouplissement quantitatif
  back: Achats massifs de titres par la banque centrale
- id: card-26
  front: Prêteur en dernier ressort
  back: La banque centrale, qui fournit des liquidités en cas de crise
- id: card-27
  front: Trappe à liquidité
  back: Créer de la monnaie ne fait plus baisser les taux
- id: card-28
  front: Règle de Taylor
  back: Le taux réagit à l’inflation et à l’écart de production
- id: card-29
  front: Chômeur au sens du BIT
  back: Sans emploi, disponible et en recherche active
- id: card-30
  front: Population active
  back: Personnes en emploi + chômeurs
- id: card-31
  front: Taux de chômage
  back: Chômeurs / population active
- id: card-32
  front: Taux d’emploi
  back: Personnes en emploi / population en âge de travailler
- id: card-33
  front: Taux d’activité
  back: Actifs / population en âge de travailler
- id: card-34
  front: '180 personnes en emploi, 20 chômeurs : taux de chômage'
  back: 10 %
- id: card-35
  front: Halo autour du chômage
  back: Inactifs qui souhaitent travailler
- id: card-36
  front: Sous-emploi
  back: 'Travailler moins qu’on ne le voudrait

    Le temps partiel subi.'
- id: card-37
  front: Chômage frictionnel
  back: Chômage lié au temps de recherche
- id: card-38
  front: Chômage structurel
  back: Chômage lié au fonctionnement du marché du travail
- id: card-39
  front: Chômage conjoncturel
  back: Chômage lié à un ralentissement de l’activité
- id: card-40
  front: Chômage classique
  back: Chômage dû à un coût du travail trop élevé
- id: card-41
  front: Demande effective
  back: Demande anticipée par les entreprises, chez Keynes
- id: card-42
  front: Salaire d’efficience
  back: Salaire relevé pour motiver et retenir
- id: card-43
  front: Hystérèse
  back: Un chômage conjoncturel devient durable
- id: card-44
  front: Loi d’Okun
  back: Une croissance plus forte fait baisser le chômage
- id: card-45
  front: Courbe de Phillips
  back: Relation inverse entre chômage et inflation
- id: card-46
  front: Courbe de Phillips à long terme, selon Friedman
  back: Elle est verticale
- id: card-47
  front: NAIRU
  back: Taux de chômage compatible avec une inflation stable
- id: card-48
  front: Courbe de Beveridge
  back: Relation entre chômage et emplois vacants
- id: card-49
  front: Politique active de l’emploi
  back: 'Mesure qui favorise le retour à l’emploi

    La formation.'
- id: card-50
  front: Flexisécurité
  back: Emploi flexible, indemnisation et accompagnement élevés
