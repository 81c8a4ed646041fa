id: microeconomics-imperfections
title: Pouvoir de marché et défaillances
cards:
- id: card-01
  front: Pouvoir de marché
  back: Capacité de vendre au-dessus du coût marginal
- id: card-02
  front: Monopole
  back: Marché à un seul vendeur
- id: card-03
  front: Monopsone
  back: Marché à un seul acheteur
- id: card-04
  front: Oligopole
  back: Marché à quelques vendeurs interdépendants
- id: card-05
  front: Barrière à l’entrée
  back: 'Obstacle à l’arrivée de concurrents

    Un brevet, une licence.'
- id: card-06
  front: Monopole naturel
  back: Une seule entreprise produit à moindre coût que plusieurs
- id: card-07
  front: Effet de réseau
  back: Un bien vaut plus quand ses utilisateurs sont nombreux
- id: card-08
  front: Optimum du monopole
  back: Recette marginale = coût marginal
- id: card-09
  front: Où lire le prix du monopole ?
  back: Sur la courbe de demande
- id: card-10
  front: Recette marginale si p = 60 − 2q
  back: 60 − 4q
- id: card-11
  front: 'Monopole, p = 50 − q et Cm = 10 : optimum'
  back: Quantité de 20, prix de 30
- id: card-12
  front: Indice de Lerner
  back: (Prix − coût marginal) / prix
- id: card-13
  front: 'Prix de 50, coût marginal de 40 : Lerner'
  back: 0,2
- id: card-14
  front: Discrimination du premier degré
  back: Chacun paie sa disposition maximale
- id: card-15
  front: Discrimination du deuxième degré
  back: Le client choisit dans un menu de tarifs
- id: card-16
  front: Discrimination du troisième degré
  back: 'Un prix par groupe observable

    Le tarif étudiant.'
- id: card-17
  front: Concurrence monopolistique
  back: Vendeurs nombreux, produits différenciés
- id: card-18
  front: Marché contestable
  back: Marché où l’entrée et la sortie sont sans coût
- id: card-19
  front: Modèle de Cournot
  back: Choix simultané des quantités
- id: card-20
  front: Modèle de Bertrand
  back: Choix simultané des prix
- id: card-21
  front: Modèle de Stackelberg
  back: Un meneur choisit sa quantité en premier
- id: card-22
  front: Paradoxe de Bertrand
  back: Deux rivaux suffisent à ramener le prix au coût marginal
- id: card-23
  front: Fonction de réaction
  back: Meilleure réponse à chaque choix du rival
- id: card-24
  front: Équilibre de Nash
  back: Personne ne gagne à dévier seul
- id: card-25
  front: Stratégie dominante
  back: Meilleure stratégie quoi que fassent les autres
- id: card-26
  front: Dilemme du prisonnier
  back: L’intérêt individuel mène à un résultat pire pour tous
- id: card-27
  front: Cartel
  back: Entente sur les prix ou les quantités
- id: card-28
  front: Prix prédateur
  back: Prix très bas destiné à évincer un rival
- id: card-29
  front: Indice de Herfindahl-Hirschman
  back: Somme des carrés des parts de marché
- id: card-30
  front: Défaillance du marché
  back: Situation où le marché est inefficace
- id: card-31
  front: Externalité
  back: Effet sur un tiers, sans compensation
- id: card-32
  front: 'Externalité négative : quantité produite'
  back: Supérieure à l’optimum
- id: card-33
  front: 'Externalité positive : quantité produite'
  back: Inférieure à l’optimum
- id: card-34
  front: Coût marginal social
  back: Coût marginal privé + dommage marginal
- id: card-35
  front: Taxe pigouvienne
  back: Taxe égale au dommage marginal à l’optimum
- id: card-36
  front: Marché de quotas
  back: Échange de droits d’émission en nombre limité
- id: card-37
  front: Théorème de Coase
  back: Avec des droits clairs et sans coût de transaction, négocier suffit
- id: card-38
  front: Bien rival
  back: Sa consommation en prive les autres
- id: card-39
  front: Bien excluable
  back: On peut en écarter ceux qui ne paient pas
- id: card-40
  front: Bien public
  back: 'Non rival et non excluable

    L’éclairage des rues.'
- id: card-41
  front: Bien commun
  back: 'Rival et non excluable

    Les poissons en haute mer.'
- id: card-42
  front: Bien de club
  back: 'Non rival et excluable

    Une chaîne payante.'
- id: card-43
  front: Passager clandestin
  back: Agent qui profite sans contribuer
- id: card-44
  front: Tragédie des communs
  back: Surexploitation d’une ressource en libre accès
- id: card-45
  front: Asymétrie d’information
  back: Une partie en sait plus que l’autre
- id: card-46
  front: Sélection adverse
  back: Une qualité cachée évince les bons produits ou clients
- id: card-47
  front: Aléa moral
  back: Un comportement caché change après le contrat
- id: card-48
  front: Signal
  back: 'Action coûteuse qui révèle une qualité

    Un diplôme, une garantie.'
- id: card-49
  front: Relation principal-agent
  back: Délégation d’une tâche à quelqu’un de mieux informé
- id: card-50
  front: Rôle d’une franchise d’assurance
  back: Inciter l’assuré à rester prudent
