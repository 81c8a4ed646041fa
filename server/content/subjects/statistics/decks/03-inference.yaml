id: statistics-inference
title: Estimation et tests
cards:
- id: card-01
  front: Échantillon
  back: Partie observée de la population
- id: card-02
  front: Recensement
  back: Observation de toute la population
- id: card-03
  front: Échantillon aléatoire simple
  back: Tous les échantillons de même taille ont la même chance
- id: card-04
  front: Échantillon stratifié
  back: Tirage aléatoire dans chaque sous-groupe
- id: card-05
  front: Méthode des quotas
  back: Reproduire la structure de la population, sans tirage au sort
- id: card-06
  front: Biais de sélection
  back: L’échantillon diffère systématiquement de la population
- id: card-07
  front: Fluctuation d’échantillonnage
  back: Variation des résultats d’un échantillon à l’autre
- id: card-08
  front: Paramètre
  back: Valeur fixe et inconnue de la population
- id: card-09
  front: Estimateur
  back: Formule qui approche un paramètre à partir des données
- id: card-10
  front: Estimateur sans biais
  back: Son espérance est égale au paramètre
- id: card-11
  front: Estimateur convergent
  back: Il tend vers le paramètre quand n augmente
- id: card-12
  front: Diviseur de la variance corrigée
  back: n − 1
- id: card-13
  front: Loi des grands nombres
  back: La moyenne observée tend vers l’espérance
- id: card-14
  front: Théorème central limite
  back: La moyenne d’un grand échantillon est presque normale
- id: card-15
  front: Erreur type d’une moyenne
  back: σ / √n
- id: card-16
  front: 'Écart type 12, n = 36 : erreur type'
  back: '2'
- id: card-17
  front: Erreur type d’une proportion
  back: √[p(1 − p) / n]
- id: card-18
  front: Marge d’erreur
  back: Demi-largeur de l’intervalle de confiance
- id: card-19
  front: Coefficient z d’un intervalle à 90 %
  back: 1,645
- id: card-20
  front: Coefficient z d’un intervalle à 95 %
  back: 1,96
- id: card-21
  front: Coefficient z d’un intervalle à 99 %
  back: 2,576
- id: card-22
  front: 'Moyenne 50, erreur type 1 : intervalle à 95 %'
  back: De 48,04 à 51,96
- id: card-23
  front: Sens d’une confiance de 95 %
  back: 95 % des intervalles ainsi construits contiennent le paramètre
- id: card-24
  front: 'Plus de confiance : effet sur l’intervalle'
  back: Il s’élargit
- id: card-25
  front: Comment diviser la marge par deux ?
  back: Quadrupler l’échantillon
- id: card-26
  front: Proportion qui donne la plus grande marge
  back: 0,5
- id: card-27
  front: Marge maximale à 95 % pour 1 000 personnes
  back: Environ 3 points
- id: card-28
  front: Quand utiliser la loi de Student ?
  back: Quand l’écart type d’une population normale est estimé
- id: card-29
  front: Degrés de liberté pour la moyenne de 15 valeurs
  back: '14'
- id: card-30
  front: Hypothèse nulle
  back: Hypothèse de référence, sans effet ni différence
- id: card-31
  front: Hypothèse alternative
  back: Hypothèse retenue si l’on rejette H₀
- id: card-32
  front: Test bilatéral
  back: Il cherche un écart dans les deux sens
- id: card-33
  front: Test unilatéral
  back: Il cherche un écart dans un sens fixé d’avance
- id: card-34
  front: Erreur de première espèce
  back: Rejeter H₀ alors qu’elle est vraie
- id: card-35
  front: Erreur de seconde espèce
  back: Conserver H₀ alors qu’elle est fausse
- id: card-36
  front: Seuil α
  back: Risque de première espèce accepté
- id: card-37
  front: Puissance d’un test
  back: Probabilité de rejeter H₀ quand elle est fausse
- id: card-38
  front: 'β = 0,2 : puissance'
  back: 80 %
- id: card-39
  front: Comment réduire α et β ensemble ?
  back: Agrandir l’échantillon
- id: card-40
  front: Région critique
  back: Valeurs de la statistique qui font rejeter H₀
- id: card-41
  front: p-valeur
  back: Probabilité, sous H₀, d’un résultat au moins aussi extrême
- id: card-42
  front: p-valeur de 0,03 au seuil de 5 %
  back: On rejette H₀
- id: card-43
  front: z = 1,5 dans un test bilatéral à 5 %
  back: On ne rejette pas H₀
- id: card-44
  front: 'Moyenne 103, référence 100, erreur type 1,5 : z'
  back: '2'
- id: card-45
  front: Ne pas rejeter H₀ la prouve-t-il ?
  back: Non, les preuves manquent seulement
- id: card-46
  front: Test du khi-deux d’indépendance
  back: Test du lien entre deux variables qualitatives
- id: card-47
  front: Effectif théorique sous indépendance
  back: Total de ligne × total de colonne / total général
- id: card-48
  front: 'Khi-deux sur 3 lignes et 4 colonnes : degrés de liberté'
  back: '6

    (3 − 1) × (4 − 1)'
- id: card-49
  front: Échantillons appariés
  back: 'Mesures liées deux à deux

    Les mêmes personnes, avant et après.'
- id: card-50
  front: Danger des tests multiples
  back: Les faux positifs se multiplient
