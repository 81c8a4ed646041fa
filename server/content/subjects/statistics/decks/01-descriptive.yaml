id: statistics-descriptive
title: Statistique descriptive
cards:
- id: card-01
  front: Population
  back: Ensemble des individus étudiés
- id: card-02
  front: Variable qualitative nominale
  back: 'Catégories sans ordre

    La ville de naissance.'
- id: card-03
  front: Variable qualitative ordinale
  back: 'Catégories ordonnées

    La mention au bac.'
- id: card-04
  front: Variable discrète
  back: 'Nombre aux valeurs isolées

    Le nombre d’enfants.'
- id: card-05
  front: Variable continue
  back: 'Nombre pouvant prendre toute valeur d’un intervalle

    Une durée, un poids.'
- id: card-06
  front: Effectif d’une valeur
  back: Nombre de fois où elle apparaît
- id: card-07
  front: Fréquence
  back: Effectif / effectif total
- id: card-08
  front: '12 individus sur 80 : fréquence'
  back: 15 %
- id: card-09
  front: Fréquence cumulée croissante
  back: Part des données inférieures ou égales à une valeur
- id: card-10
  front: Histogramme
  back: Rectangles d’aires proportionnelles aux effectifs
- id: card-11
  front: Centre de la classe de 20 à 30
  back: '25'
- id: card-12
  front: Moyenne arithmétique
  back: Somme des valeurs / nombre de valeurs
- id: card-13
  front: Moyenne de 3, 7 et 14
  back: '8'
- id: card-14
  front: '10 de coefficient 3 et 18 de coefficient 1 : moyenne'
  back: '12

    48 / 4'
- id: card-15
  front: Moyenne adaptée aux taux de croissance
  back: La moyenne géométrique des coefficients
- id: card-16
  front: Médiane
  back: Valeur qui partage la série triée en deux moitiés
- id: card-17
  front: Médiane de 9, 2, 5, 12 et 4
  back: '5'
- id: card-18
  front: Médiane de 1, 3, 7 et 10
  back: '5

    Le milieu de 3 et 7.'
- id: card-19
  front: Mode
  back: Valeur la plus fréquente
- id: card-20
  front: Premier quartile
  back: Seuil sous lequel se trouve un quart des données
- id: card-21
  front: Neuvième décile
  back: Seuil sous lequel se trouvent 90 % des données
- id: card-22
  front: Moyenne très supérieure à la médiane
  back: La série est en général étirée vers les grandes valeurs
- id: card-23
  front: Étendue
  back: Maximum − minimum
- id: card-24
  front: Écart interquartile
  back: Q3 − Q1
- id: card-25
  front: Boîte à moustaches
  back: Graphique de la médiane, des quartiles et des extrêmes
- id: card-26
  front: Variance
  back: Moyenne des carrés des écarts à la moyenne
- id: card-27
  front: Formule de König-Huygens
  back: Variance = moyenne des carrés − carré de la moyenne
- id: card-28
  front: Écart type
  back: Racine carrée de la variance
- id: card-29
  front: 'Moyenne 4, moyenne des carrés 25 : écart type'
  back: '3

    √(25 − 16)'
- id: card-30
  front: Une variance nulle signifie…
  back: Toutes les valeurs sont égales
- id: card-31
  front: 'On ajoute 5 à chaque valeur : écart type'
  back: Il ne change pas
- id: card-32
  front: 'On triple chaque valeur : variance'
  back: Elle est multipliée par 9
- id: card-33
  front: Coefficient de variation
  back: Écart type / moyenne
- id: card-34
  front: Taux de variation
  back: (Arrivée − départ) / départ
- id: card-35
  front: Hausse de 20 %, puis baisse de 20 %
  back: 'Une baisse de 4 %

    1,2 × 0,8 = 0,96'
- id: card-36
  front: 'Un taux passe de 8 % à 10 % : variation en points et en %'
  back: Une hausse de 2 points, soit 25 %
- id: card-37
  front: Nuage de points
  back: Graphique des couples de valeurs observés
- id: card-38
  front: Point moyen
  back: Point dont les coordonnées sont les deux moyennes
- id: card-39
  front: Covariance
  back: Moyenne des produits des écarts aux moyennes
- id: card-40
  front: Coefficient de corrélation
  back: Covariance / produit des écarts types
- id: card-41
  front: Bornes de la corrélation
  back: −1 et 1
- id: card-42
  front: Que signifie r = −1 ?
  back: Les points sont sur une droite décroissante
- id: card-43
  front: Que signifie r = 0 ?
  back: Il n’y a pas de lien linéaire
- id: card-44
  front: Méthode des moindres carrés
  back: Minimiser la somme des carrés des résidus
- id: card-45
  front: Pente de la droite de régression
  back: Cov(x, y) / V(x)
- id: card-46
  front: 'Covariance 12, variance de x 4 : pente'
  back: '3'
- id: card-47
  front: Résidu
  back: Valeur observée − valeur prévue
- id: card-48
  front: 'r = 0,8 : coefficient de détermination'
  back: 0,64
- id: card-49
  front: Variable de confusion
  back: Troisième variable qui influence les deux autres
- id: card-50
  front: Extrapolation
  back: Prévision hors de la plage observée
