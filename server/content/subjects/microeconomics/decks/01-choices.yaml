id: microeconomics-choices
title: Consommateur et producteur
cards:
- id: card-01
  front: Coût d’opportunité
  back: Valeur de la meilleure option abandonnée
- id: card-02
  front: Raisonnement à la marge
  back: Comparer le gain et le coût d’une unité de plus
- id: card-03
  front: Panier de biens
  back: Liste des quantités consommées
- id: card-04
  front: Utilité ordinale
  back: Seul le classement des paniers compte
- id: card-05
  front: Utilité marginale
  back: Satisfaction apportée par une unité de plus
- id: card-06
  front: Préférences transitives
  back: Si A est préféré à B et B à C, A l’est à C
- id: card-07
  front: Non-satiété
  back: Le consommateur préfère toujours avoir plus
- id: card-08
  front: Courbe d’indifférence
  back: Ensemble des paniers de même utilité
- id: card-09
  front: Deux courbes d’indifférence se coupent-elles ?
  back: Non, jamais
- id: card-10
  front: Que traduit la convexité des préférences ?
  back: Le goût pour la variété
- id: card-11
  front: TMS
  back: Quantité de y cédée pour une unité de x, à utilité constante
- id: card-12
  front: TMS pour U = x × y
  back: y / x
- id: card-13
  front: Droite de budget
  back: Paniers qui épuisent exactement le revenu
- id: card-14
  front: Pente de la droite de budget
  back: −px / py
- id: card-15
  front: 'Le revenu augmente : droite de budget'
  back: Elle se déplace parallèlement vers l’extérieur
- id: card-16
  front: 'Un seul prix change : droite de budget'
  back: Elle pivote
- id: card-17
  front: 'Revenu et prix doublent : effet sur le choix'
  back: Aucun
- id: card-18
  front: Optimum intérieur du consommateur
  back: TMS = rapport des prix
- id: card-19
  front: 'U = x × y, revenu 80, px = 4 : quantité de x'
  back: '10

    La moitié du revenu va à chaque bien.'
- id: card-20
  front: Solution en coin
  back: Optimum où un bien n’est pas consommé
- id: card-21
  front: Substituts parfaits
  back: 'Biens échangeables à un taux constant

    Les courbes d’indifférence sont des droites.'
- id: card-22
  front: Compléments parfaits
  back: 'Biens consommés en proportion fixe

    Les courbes d’indifférence forment un L.'
- id: card-23
  front: Effet de substitution
  back: Réaction au changement des prix relatifs
- id: card-24
  front: Effet de revenu
  back: Réaction au changement du pouvoir d’achat
- id: card-25
  front: Bien de Giffen
  back: Bien inférieur dont la demande croît avec le prix
- id: card-26
  front: Fonction de production
  back: Production maximale pour des facteurs donnés
- id: card-27
  front: Court terme
  back: Horizon où au moins un facteur est fixe
- id: card-28
  front: Long terme
  back: Horizon où tous les facteurs varient
- id: card-29
  front: Productivité marginale
  back: Production apportée par une unité de facteur en plus
- id: card-30
  front: Productivité moyenne du travail
  back: Production / quantité de travail
- id: card-31
  front: Isoquante
  back: Combinaisons de facteurs donnant la même production
- id: card-32
  front: Rendements d’échelle constants
  back: Doubler les facteurs double la production
- id: card-33
  front: Rendements d’échelle de Q = K × L
  back: 'Croissants

    Doubler les facteurs quadruple Q.'
- id: card-34
  front: Économies d’échelle
  back: Baisse du coût moyen quand la taille augmente
- id: card-35
  front: Coût fixe
  back: 'Coût indépendant de la quantité

    Le loyer de l’atelier.'
- id: card-36
  front: Coût variable
  back: 'Coût qui dépend de la quantité

    Les matières premières.'
- id: card-37
  front: Coût moyen
  back: Coût total / quantité
- id: card-38
  front: Coût marginal
  back: Coût d’une unité supplémentaire
- id: card-39
  front: Coût marginal si CT = 3q² + 50
  back: 6q
- id: card-40
  front: Coût fixe si CT = q² + 4q + 36
  back: '36'
- id: card-41
  front: Où le coût marginal coupe-t-il le coût moyen ?
  back: Au minimum du coût moyen
- id: card-42
  front: Profit économique
  back: Recettes − coûts, y compris d’opportunité
- id: card-43
  front: Recette marginale en concurrence
  back: Le prix
- id: card-44
  front: Optimum du producteur en concurrence
  back: Prix = coût marginal
- id: card-45
  front: 'Cm = 4q, prix de 28 : quantité optimale'
  back: '7'
- id: card-46
  front: 'Prix 12, coût moyen 9, quantité 100 : profit'
  back: '300'
- id: card-47
  front: 'Seuil de rentabilité : à quel niveau de prix ?'
  back: Au minimum du coût moyen
- id: card-48
  front: 'Seuil de fermeture : à quel niveau de prix ?'
  back: Au minimum du coût variable moyen
- id: card-49
  front: Offre de court terme d’une entreprise
  back: Son coût marginal, au-dessus du seuil de fermeture
- id: card-50
  front: Profit de long terme en concurrence
  back: Nul, du fait de la libre entrée
