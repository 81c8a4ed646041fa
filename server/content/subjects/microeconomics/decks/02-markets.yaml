id: microeconomics-markets
title: Équilibre et élasticités
cards:
- id: card-01
  front: Atomicité
  back: Agents nombreux, trop petits pour peser sur le prix
- id: card-02
  front: Homogénéité
  back: Les produits des vendeurs sont identiques
- id: card-03
  front: Transparence du marché
  back: Chacun connaît les prix et les qualités
- id: card-04
  front: Libre entrée
  back: Aucun obstacle n’écarte les nouveaux concurrents
- id: card-05
  front: Preneur de prix
  back: Agent qui considère le prix comme donné
- id: card-06
  front: Loi de la demande
  back: La quantité demandée baisse quand le prix monte
- id: card-07
  front: Loi de l’offre
  back: La quantité offerte monte avec le prix
- id: card-08
  front: Demande de marché
  back: Somme des quantités demandées à chaque prix
- id: card-09
  front: Ceteris paribus
  back: Toutes choses égales par ailleurs
- id: card-10
  front: Prix d’équilibre
  back: Prix qui égalise l’offre et la demande
- id: card-11
  front: 'Qd = 50 − p et Qo = 4p : équilibre'
  back: Prix de 10, quantité de 40
- id: card-12
  front: Effet d’un prix supérieur à l’équilibre
  back: Excédent d’offre
- id: card-13
  front: Effet d’un prix inférieur à l’équilibre
  back: Pénurie
- id: card-14
  front: 'La demande augmente : nouvel équilibre'
  back: Prix et quantité montent
- id: card-15
  front: 'L’offre augmente : nouvel équilibre'
  back: Le prix baisse, la quantité monte
- id: card-16
  front: 'Une mauvaise récolte : nouvel équilibre'
  back: Le prix monte, la quantité baisse
- id: card-17
  front: Offre et demande augmentent ensemble
  back: La quantité monte, le prix est indéterminé
- id: card-18
  front: Le prix d’un bien déplace-t-il sa demande ?
  back: Non, on se déplace le long de la courbe
- id: card-19
  front: Effet d’un progrès technique sur l’offre
  back: Elle se déplace vers la droite
- id: card-20
  front: Disposition à payer
  back: Prix maximal accepté par un acheteur
- id: card-21
  front: Surplus du consommateur
  back: Disposition à payer − prix payé
- id: card-22
  front: Surplus du producteur
  back: Recette − coût variable
- id: card-23
  front: 'Prêt à payer 35 €, tu paies 22 € : surplus'
  back: 13 €
- id: card-24
  front: Optimum de Pareto
  back: On ne peut avantager personne sans nuire à un autre
- id: card-25
  front: Perte sèche
  back: Surplus perdu qui ne profite à personne
- id: card-26
  front: Prix plafond
  back: Prix maximal autorisé
- id: card-27
  front: Prix plancher
  back: Prix minimal autorisé
- id: card-28
  front: Plafond fixé au-dessus de l’équilibre
  back: Il est sans effet
- id: card-29
  front: Quantité échangée hors équilibre
  back: La plus petite de l’offre et de la demande
- id: card-30
  front: Élasticité-prix
  back: Variation de la quantité en % / variation du prix en %
- id: card-31
  front: 'Prix +4 %, quantité −8 % : élasticité'
  back: −2
- id: card-32
  front: Demande élastique
  back: Élasticité supérieure à 1 en valeur absolue
- id: card-33
  front: Demande inélastique
  back: Élasticité inférieure à 1 en valeur absolue
- id: card-34
  front: 'Demande parfaitement rigide : forme'
  back: Une droite verticale
- id: card-35
  front: 'Demande parfaitement élastique : forme'
  back: Une droite horizontale
- id: card-36
  front: 'Hausse du prix, demande inélastique : recette'
  back: Elle augmente
- id: card-37
  front: Élasticité au maximum de la recette
  back: −1
- id: card-38
  front: Effet de substituts nombreux sur la demande
  back: Elle devient plus élastique
- id: card-39
  front: Élasticité-revenu
  back: Variation de la demande en % / variation du revenu en %
- id: card-40
  front: Bien normal
  back: Sa demande augmente avec le revenu
- id: card-41
  front: Bien inférieur
  back: Sa demande baisse quand le revenu augmente
- id: card-42
  front: Bien de luxe
  back: Son élasticité-revenu dépasse 1
- id: card-43
  front: Loi d’Engel
  back: La part de l’alimentation dans le budget baisse quand le revenu augmente
- id: card-44
  front: Élasticité croisée positive
  back: 'Les biens sont substituables

    Le train et l’autocar.'
- id: card-45
  front: Élasticité croisée négative
  back: 'Les biens sont complémentaires

    L’imprimante et l’encre.'
- id: card-46
  front: Incidence fiscale
  back: Répartition réelle du poids d’une taxe
- id: card-47
  front: Qui supporte surtout une taxe ?
  back: Le côté le moins élastique
- id: card-48
  front: 'Taxe de 2 €, ventes passées de 100 à 90 : recette fiscale'
  back: 180 €
- id: card-49
  front: 'Taxe de 4 €, 10 unités perdues : perte sèche'
  back: '20 €

    4 × 10 / 2'
- id: card-50
  front: Effet d’une subvention unitaire
  back: La quantité échangée augmente
