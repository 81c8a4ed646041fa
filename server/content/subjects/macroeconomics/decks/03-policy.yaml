id: macroeconomics-policy
title: Budget et économie ouverte
cards:
- id: card-01
  front: Les trois fonctions de Musgrave
  back: Allocation, redistribution et stabilisation
- id: card-02
  front: Politique conjoncturelle
  back: Action de court terme sur l’activité
- id: card-03
  front: Politique structurelle
  back: Action de long terme sur le fonctionnement de l’économie
- id: card-04
  front: Politique contracyclique
  back: Soutenir en récession, freiner en surchauffe
- id: card-05
  front: Revenu disponible
  back: Revenus + prestations − impôts directs et cotisations
- id: card-06
  front: Propension marginale à consommer
  back: Part consommée d’un euro de revenu en plus
- id: card-07
  front: Multiplicateur en économie fermée
  back: 1 / (1 − c)
- id: card-08
  front: Multiplicateur pour c = 0,75
  back: '4'
- id: card-09
  front: Multiplicateur d’une baisse d’impôts
  back: c / (1 − c)
- id: card-10
  front: Multiplicateur en économie ouverte
  back: 1 / (1 − c + m)
- id: card-11
  front: Théorème de Haavelmo
  back: Une dépense financée par l’impôt a un multiplicateur de 1
- id: card-12
  front: Paradoxe de l’épargne
  back: Si tous épargnent plus, le revenu baisse
- id: card-13
  front: Effet d’éviction
  back: L’emprunt public réduit l’investissement privé
- id: card-14
  front: Équivalence ricardienne
  back: Les ménages épargnent en prévision d’impôts futurs
- id: card-15
  front: Stabilisateurs automatiques
  back: Impôts et prestations qui amortissent le cycle
- id: card-16
  front: Courbe IS
  back: Équilibres du marché des biens
- id: card-17
  front: Courbe LM
  back: Équilibres du marché de la monnaie
- id: card-18
  front: Relance budgétaire dans IS-LM
  back: Le revenu et le taux d’intérêt montent
- id: card-19
  front: Policy mix
  back: Combinaison des politiques budgétaire et monétaire
- id: card-20
  front: Déficit public
  back: Excédent des dépenses sur les recettes d’une année
- id: card-21
  front: Dette publique
  back: Stock des emprunts des administrations publiques
- id: card-22
  front: Solde primaire
  back: Solde public hors intérêts
- id: card-23
  front: Solde structurel
  back: Solde corrigé de la conjoncture et des mesures ponctuelles
- id: card-24
  front: Effet boule de neige
  back: La dette s’alourdit quand le taux dépasse la croissance
- id: card-25
  front: Prélèvements obligatoires
  back: Impôts et cotisations sociales
- id: card-26
  front: Courbe de Laffer
  back: Au-delà d’un certain taux, l’impôt rapporte moins
- id: card-27
  front: Avantage absolu
  back: Produire avec moins de ressources qu’un autre
- id: card-28
  front: Avantage comparatif
  back: Produire à un coût d’opportunité plus faible
- id: card-29
  front: Modèle d’Heckscher-Ohlin
  back: La spécialisation suit les dotations en facteurs
- id: card-30
  front: Commerce intrabranche
  back: Échange croisé de produits semblables
- id: card-31
  front: Droit de douane
  back: Taxe sur les importations
- id: card-32
  front: Barrière non tarifaire
  back: 'Obstacle autre qu’une taxe

    Un quota, une norme.'
- id: card-33
  front: Protectionnisme éducateur
  back: 'Protection temporaire des industries naissantes

    L’idée est défendue par Friedrich List.'
- id: card-34
  front: Compétitivité hors prix
  back: Capacité à vendre par la qualité ou l’innovation
- id: card-35
  front: Termes de l’échange
  back: Prix des exportations / prix des importations
- id: card-36
  front: Taux de couverture
  back: Exportations / importations × 100
- id: card-37
  front: Balance des paiements
  back: Relevé des opérations avec le reste du monde
- id: card-38
  front: Transactions courantes
  back: Biens, services, revenus et transferts courants
- id: card-39
  front: 'Épargne 22, investissement 25 : solde courant'
  back: −3
- id: card-40
  front: Investissement direct à l’étranger
  back: Participation durable dans une entreprise étrangère
- id: card-41
  front: Taux de change
  back: Prix d’une monnaie dans une autre
- id: card-42
  front: 'L’euro passe de 1,20 à 1,10 dollar : que fait l’euro ?'
  back: Il se déprécie
- id: card-43
  front: Effet d’une appréciation sur les importations
  back: Elles deviennent moins chères
- id: card-44
  front: Dévaluation
  back: Baisse officielle d’une parité fixe
- id: card-45
  front: Taux de change réel
  back: Taux de change corrigé des niveaux de prix
- id: card-46
  front: 'Les taux d’un pays montent : sa monnaie'
  back: Elle tend à s’apprécier
- id: card-47
  front: Courbe en J
  back: Une dépréciation dégrade le solde avant de l’améliorer
- id: card-48
  front: Condition de Marshall-Lerner
  back: 'Les élasticités-prix du commerce totalisent plus de 1

    On les prend en valeur absolue.'
- id: card-49
  front: Triangle d’incompatibilité
  back: 'Change fixe, capitaux libres, autonomie monétaire : deux sur trois'
- id: card-50
  front: Choc asymétrique
  back: Choc qui ne frappe qu’une partie d’une union monétaire
