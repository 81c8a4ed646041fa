exam: TOEIC
part: '7'
collection: toeic-6
groups:
  - id: toeic-6-p7-01
    passage: |
      **Sorry we missed you!**
      Parcelink — Delivery attempt: Tuesday, 10:40 A.M.

      We could not leave your package because it requires a signature. We will try once more tomorrow between 9 A.M. and noon. If no one is available, it will be taken to our counter inside Dale's Pharmacy, 18 Mill Road, and held for seven days before being returned to the sender. To collect it, bring this card and photo identification.
    questions:
      - stem: 'Why was the package not delivered?'
        correct: 'Nobody was there to sign for it.'
        distractors:
          - 'The address was incomplete.'
          - 'A fee had not been paid.'
          - 'It was too large for the mailbox.'
        explanation: >-
          Une signature était nécessaire. La taille du colis n’est pas évoquée.
        difficulty: 1
      - stem: 'What will happen on Wednesday morning?'
        correct: 'A driver will come back.'
        distractors:
          - 'The package will go back to the sender.'
          - 'A pharmacy will be closed.'
          - 'A new card will be mailed.'
        explanation: >-
          Une seconde tentative a lieu le lendemain du mardi. Le renvoi n’intervient qu’après sept jours de garde.
        difficulty: 2
  - id: toeic-6-p7-02
    passage: |
      **Olivia Hart (5:31 P.M.)** Ben, I'm doing the sound check for tonight's awards dinner, and one of the wireless microphones keeps cutting out.
      **Ben Achebe (5:33 P.M.)** Have you changed the batteries?
      **Olivia Hart (5:33 P.M.)** Twice.
      **Ben Achebe (5:35 P.M.)** Then it must be the receiver. I can bring another from the shop, but with the traffic I wouldn't get there until 7:15.
      **Olivia Hart (5:36 P.M.)** They eat first. Speeches are at 8:30.
      **Ben Achebe (5:37 P.M.)** In that case, I'll finish loading tomorrow's equipment and then head over.
    questions:
      - stem: 'What most likely is Ms. Hart''s job?'
        correct: 'Audio technician'
        distractors:
          - 'Banquet chef'
          - 'Delivery driver'
          - 'Speechwriter'
        explanation: >-
          Elle fait les essais de son. Le dîner est seulement le cadre de sa mission.
        difficulty: 1
      - stem: 'At 5:36 P.M., what does Ms. Hart imply when she writes, "They eat first"?'
        correct: 'There is enough time.'
        distractors:
          - 'Mr. Achebe will miss the meal.'
          - 'The guests have arrived early.'
          - 'Her crew needs a break.'
        explanation: >-
          Le micro ne servira qu’à 20 h 30. Elle rassure Ben et ne parle pas de son repas.
        difficulty: 2
  - id: toeic-6-p7-03
    passage: |
      **Free Home Energy Checks**

      Is your house cold in winter? The town of Averill is offering free energy assessments for homes built before 1990. An adviser will spend about ninety minutes looking for heat loss with a thermal camera and then send you a list of recommended improvements. Advisers do not sell products or endorse contractors. Tenants may apply with the owner's written consent. Checks are offered from November to March only, as the camera works best when it is cold outside.
    questions:
      - stem: 'What determines whether a home qualifies?'
        correct: 'Its age'
        distractors:
          - 'Its size'
          - 'Its heating system'
          - 'Its owner''s income'
        explanation: >-
          Le logement doit dater d’avant 1990. Aucune condition de revenu n’est posée.
        difficulty: 1
      - stem: 'Why is the service seasonal?'
        correct: 'A device is more effective in winter.'
        distractors:
          - 'Advisers have other jobs in summer.'
          - 'Funding runs out every March.'
          - 'Contractors are less busy in winter.'
        explanation: >-
          La caméra fonctionne mieux par temps froid. Le financement n’est pas évoqué.
        difficulty: 2
  - id: toeic-6-p7-04
    passage: |
      **To:** Farid Mansour
      **From:** Grace Whitney, Purchasing, Tolland Bicycles
      **Subject:** Order 7731

      Dear Mr. Mansour,

      The 2,000 aluminum frames we ordered arrived on time yesterday. However, our inspectors found that on about 150 of them, the paint is noticeably darker than the sample we approved. The frames are otherwise perfect, and in six years of working with you we have never had such a problem.

      Sending them back would be costly for both of us. Instead, we are prepared to keep them and sell them through our outlet store if you reduce their price by 30 percent. We would still need 150 frames in the correct color, which could be added to our regular June shipment.

      Please reply by Friday, when our accounts department is due to pay the invoice.

      Grace Whitney
    questions:
      - stem: 'What is wrong with some frames?'
        correct: 'They are the wrong shade.'
        distractors:
          - 'They are made of the wrong metal.'
          - 'They were delivered late.'
          - 'They are scratched.'
        explanation: >-
          La peinture est plus foncée que l’échantillon. La livraison était à l’heure.
        difficulty: 1
      - stem: 'What does Ms. Whitney propose?'
        correct: 'Keeping the items at a discount'
        distractors:
          - 'Returning the entire order'
          - 'Repainting the frames herself'
          - 'Canceling the shipment due in June'
        explanation: >-
          Elle les garde contre 30 % de remise. Un renvoi coûterait trop cher.
        difficulty: 2
      - stem: 'What is suggested about Mr. Mansour''s company?'
        correct: 'It is normally reliable.'
        distractors:
          - 'It is a new supplier.'
          - 'It runs an outlet store.'
          - 'It has already been paid.'
        explanation: >-
          C’est le premier incident de ce type en six ans. La facture sera réglée vendredi.
        difficulty: 2
  - id: toeic-6-p7-05
    passage: |
      **Become a Standardized Patient**

      Norwood School of Nursing is looking for people aged 18 to 80 to play the role of patients in training exercises. You will memorize a short medical history, answer students' questions, and afterward comment on how clearly they communicated. No real treatment is given.

      Acting experience is not necessary, but a good memory is essential, since every student must be given exactly the same information. Sessions take place on weekdays, mostly during the examination periods in December and May. The pay is $24 an hour, including a half day of preparation. Because our students must not recognize you, relatives of anyone currently enrolled cannot be considered.
    questions:
      - stem: 'What is one duty of the position?'
        correct: 'Giving feedback'
        distractors:
          - 'Writing medical histories'
          - 'Testing new treatments'
          - 'Grading written examinations'
        explanation: >-
          Il faut commenter la communication des étudiants. L’historique est à mémoriser, pas à rédiger.
        difficulty: 2
      - stem: 'What is indicated about the work?'
        correct: 'It is busier at certain times of year.'
        distractors:
          - 'It is unpaid during the preparation period.'
          - 'It is done mainly on weekends.'
          - 'It requires a theater background.'
        explanation: >-
          Les séances ont surtout lieu en décembre et en mai. La préparation est payée.
        difficulty: 2
      - stem: 'Who would NOT be accepted?'
        correct: 'A current student''s father'
        distractors:
          - 'A retired nurse'
          - 'A professional actor'
          - 'A twenty-year-old applicant'
        explanation: >-
          Les proches des étudiants sont exclus. Être acteur n’est pas nécessaire, mais reste permis.
        difficulty: 2
  - id: toeic-6-p7-06
    passage: |
      **Library of Seeds Marks Ten Years**

      HALDEN (September 9) — Behind an ordinary door at Halden Agricultural College, 14,000 varieties of grain and vegetables are stored at minus 18 degrees. — [1] —. The Halden Seed Bank was founded a decade ago to preserve crops that farmers had stopped growing.

      It is far from being a museum, says director Paul Ngata. — [2] —. Last year, breeders requested more than 3,000 samples, and one forgotten barley proved resistant to a disease now spreading across the region.

      Seeds do not last forever, even when frozen. Every few years, staff plant a handful from each packet to see how many sprout. — [3] —. The work is slow, and the bank depends on students to carry it out.

      The public can tour the facility for the first time this Saturday. — [4] —. Warm clothing is advised.
    questions:
      - stem: 'What does Mr. Ngata emphasize about the collection?'
        correct: 'It is put to practical use.'
        distractors:
          - 'It will be moved to a museum.'
          - 'It is the largest in the country.'
          - 'It has been harmed by a disease.'
        explanation: >-
          Les sélectionneurs y puisent des échantillons. **Far from being a museum** écarte l’idée d’une collection figée.
        difficulty: 2
      - stem: 'What is indicated about the seed bank?'
        correct: 'It has not offered public tours before.'
        distractors:
          - 'It is staffed entirely by farmers.'
          - 'It stores only grain.'
          - 'It will close for repairs on Saturday.'
        explanation: >-
          Le public y entre **for the first time**. Elle conserve aussi des légumes.
        difficulty: 2
      - stem: 'In which position does this sentence best belong? "If too few do, a fresh supply is grown."'
        correct: '[3]'
        distractors:
          - '[1]'
          - '[2]'
          - '[4]'
        explanation: >-
          **Do** remplace « sprout », juste avant. Ailleurs, il ne reprendrait aucun verbe pertinent.
        difficulty: 3
  - id: toeic-6-p7-07
    passage: |
      **Quarry Road Data Center — Visitor Rules**

      Customers who need to work on their own servers must book at least 24 hours ahead. In an emergency, call the duty manager, who can grant access within the hour.

      On arrival, you will exchange your identity document for a badge that opens only the room containing your equipment. Food, drinks, and cardboard are not permitted beyond the lobby. Cardboard releases dust that can clog cooling fans, so please unpack new hardware in the room provided. Carts and basic tools may be borrowed at no cost.

      Photographs may be taken of your own equipment only. Your document will be returned when you hand in the badge.
    questions:
      - stem: 'For whom are the rules intended?'
        correct: 'Clients with equipment at the center'
        distractors:
          - 'Newly hired security guards'
          - 'Students on a school visit'
          - 'Cleaning staff at the data center'
        explanation: >-
          Elles visent les clients venant travailler sur leurs serveurs. Le personnel n’en est pas le destinataire.
        difficulty: 1
      - stem: 'Why is cardboard restricted?'
        correct: 'It can interfere with cooling.'
        distractors:
          - 'It is a fire hazard.'
          - 'It blocks the hallways.'
          - 'It cannot be recycled on the site.'
        explanation: >-
          Sa poussière encrasse les ventilateurs. Le risque d’incendie est plausible, mais absent du texte.
        difficulty: 2
      - stem: 'What must visitors do?'
        correct: 'Leave identification with staff'
        distractors:
          - 'Bring their own tools'
          - 'Pay a deposit for a cart'
          - 'Have their photograph taken'
        explanation: >-
          Ils échangent leur pièce d’identité contre un badge. Les outils sont prêtés gratuitement.
        difficulty: 2
  - id: toeic-6-p7-08
    passage: |
      Dear Ms. Thornton,

      Thank you for offering to give your late grandfather's collection of railway posters to the Museum of Transport. Our committee met last week and would be honored to accept 32 of the 45 items. The others duplicate posters that we already own, and we will return them by courier.

      Because paper fades in the light, we show such works for no more than three months at a time. We therefore cannot agree to your request that they be on permanent display. All 32 will, however, appear in our online gallery with your grandfather's name, and your family may view the originals by appointment.

      If these terms are acceptable, please sign the enclosed form.

      Sincerely,
      Idris Coleman, Curator
    questions:
      - stem: 'Why will some posters be returned?'
        correct: 'The museum has copies of them.'
        distractors:
          - 'They are in poor condition.'
          - 'They are not about railways.'
          - 'The family has asked for them back.'
        explanation: >-
          Elles font doublon (**duplicate**). La décoloration est un risque, pas leur état actuel.
        difficulty: 2
      - stem: 'What had Ms. Thornton requested?'
        correct: 'That the posters always be on view'
        distractors:
          - 'That her gift remain anonymous'
          - 'That she be paid for the collection'
          - 'That she attend a committee meeting'
        explanation: >-
          Elle souhaitait un **permanent display**. Il s’agit d’un don, sans paiement.
        difficulty: 2
      - stem: 'The word "terms" in paragraph 3 is closest in meaning to'
        correct: 'conditions'
        distractors:
          - 'words'
          - 'periods'
          - 'relations'
        explanation: >-
          **Terms** désigne les conditions d’un accord. « Periods » correspond au sens de trimestres ou de mandats.
        difficulty: 2
  - id: toeic-6-p7-09
    passage: |
      **Hana Novak (6:48 A.M.)** Morning, all. The overnight batch of vitamin tablets failed its weight check. They're about 4 percent too light.
      **Greg Tull (6:50 A.M.)** Which press?
      **Hana Novak (6:51 A.M.)** Number 2. Everything from number 1 is fine.
      **Greg Tull (6:53 A.M.)** That's the one we moved on Monday. It may not be level. I'll bring my tools.
      **Imani Brooks (6:55 A.M.)** Was that batch for Wellmart? Their truck comes at noon, and they charge us a penalty for incomplete orders.
      **Hana Novak (6:56 A.M.)** I'm afraid so. We're 300 cases short.
      **Imani Brooks (6:58 A.M.)** We have 400 of the same product packed for Nutrico.
      **Hana Novak (6:59 A.M.)** Won't they mind?
      **Imani Brooks (7:00 A.M.)** Their order isn't due out until the 20th.
      **Hana Novak (7:02 A.M.)** Then I'll have my team change the shipping labels.
    questions:
      - stem: 'What problem does Ms. Novak report?'
        correct: 'Some products are below standard.'
        distractors:
          - 'A truck has arrived too early.'
          - 'A scale has gone missing.'
          - 'Some labels were printed incorrectly.'
        explanation: >-
          Les comprimés sont trop légers. Les étiquettes seront changées pour une autre raison.
        difficulty: 1
      - stem: 'What does Mr. Tull suspect?'
        correct: 'Relocating a machine caused a fault.'
        distractors:
          - 'An ingredient was left out.'
          - 'Both presses need to be replaced.'
          - 'The night crew misread an instruction.'
        explanation: >-
          La presse déplacée lundi n’est peut-être pas de niveau. L’autre fonctionne bien.
        difficulty: 2
      - stem: 'Why is Ms. Brooks concerned?'
        correct: 'The company could be fined by a client.'
        distractors:
          - 'Nutrico has canceled a large order.'
          - 'The warehouse is running out of space.'
          - 'Her team is short of workers.'
        explanation: >-
          Wellmart applique une pénalité aux commandes incomplètes. **Short** vise les cartons, pas le personnel.
        difficulty: 2
      - stem: 'At 7:00 A.M., what does Ms. Brooks imply when she writes, "Their order isn''t due out until the 20th"?'
        correct: 'There is time to replace the stock.'
        distractors:
          - 'Nutrico should be told about a delay.'
          - 'The truck can be sent away.'
          - 'An invoice has the wrong date.'
        explanation: >-
          On peut refaire les cartons de Nutrico d’ici là. Ce client ne subira donc aucun retard.
        difficulty: 3
  - id: toeic-6-p7-10
    passage: |
      **A Second Career at Sea**

      At 46, after two decades as a bank manager, Ruth Calloway enrolled in a course for ship's officers. — [1] —. Most of her classmates were half her age. Today she commands the Petrel, a vessel that carries technicians to offshore wind farms.

      "People assume that I had to start from nothing," she says. "But a captain spends most of the day managing people and weighing risks, which is just what I did before." — [2] —. The mathematics of navigation came easily too. What she found hard was being away from home for a month at a time.

      Her employer, Northsea Marine, would like more recruits like her. — [3] —. A third of its officers will retire within ten years, just as its fleet is set to double. The company has therefore begun paying the full tuition of older trainees. — [4] —. Applications for next year close on January 31.
    questions:
      - stem: 'What does Ms. Calloway say about her former job?'
        correct: 'It gave her useful skills.'
        distractors:
          - 'It required frequent travel.'
          - 'It involved wind farms.'
          - 'It paid for her course.'
        explanation: >-
          Elle y gérait déjà équipes et risques. Les absences concernent son métier actuel.
        difficulty: 2
      - stem: 'Why does Northsea Marine need recruits?'
        correct: 'It is growing while staff are leaving.'
        distractors:
          - 'Its trainees often fail their course.'
          - 'It is moving into banking.'
          - 'Its officers dislike long trips.'
        explanation: >-
          Sa flotte va doubler et un tiers des officiers partira. Aucun échec n’est évoqué.
        difficulty: 2
      - stem: 'The word "weighing" in paragraph 2 is closest in meaning to'
        correct: 'assessing'
        distractors:
          - 'loading'
          - 'lifting'
          - 'increasing'
        explanation: >-
          **Weigh risks** signifie les évaluer. « Loading » s’inspire à tort du sens physique.
        difficulty: 2
      - stem: 'In which position does this sentence best belong? "In return, they agree to stay for at least three years."'
        correct: '[4]'
        distractors:
          - '[1]'
          - '[2]'
          - '[3]'
        explanation: >-
          **In return** répond au paiement des frais de scolarité. Plus tôt, aucun avantage n’appelle de contrepartie.
        difficulty: 2
  - id: toeic-6-p7-11
    passage: |
      **Fabrika — 3D Printing for Engineers**

      Upload your design and receive your parts in as little as two days.

      | Material | Best for | Production time |
      | --- | --- | --- |
      | Standard resin | Display models | 2 days |
      | Nylon | Hinges and clips | 3 days |
      | Flexible rubber | Seals and grips | 4 days |
      | Steel | High temperatures | 8 days |

      An engineer checks every file before printing and will contact you if anything is likely to fail. Students and universities receive 20 percent off. Designs are deleted from our servers after thirty days unless you ask us to keep them.

      ---

      **To:** Fabrika Customer Service
      **From:** Dr. Leila Amini, Corwin University
      **Date:** June 18

      The nozzles you made for us in March have performed perfectly, even after hundreds of hours inside our test furnace. I am especially grateful to Mr. Ruiz, who called before printing to point out that one wall was too thin.

      We now need twelve more, identical to the first set. When I logged in to reorder, however, my project folder was empty. I did not change any settings or make any special requests. The student who drew the part has graduated, but I have found a copy of his file and attach it here. Please check that it includes Mr. Ruiz's correction.
    questions:
      - stem: 'What is stated about Fabrika?'
        correct: 'It reviews designs before production.'
        distractors:
          - 'It serves only universities.'
          - 'It delivers every order in two days.'
          - 'It sells printers to engineers.'
        explanation: >-
          Un ingénieur vérifie chaque fichier. Deux jours est le délai minimal.
        difficulty: 1
      - stem: 'What were Dr. Amini''s nozzles most likely made of?'
        correct: 'Steel'
        distractors:
          - 'Nylon'
          - 'Standard resin'
          - 'Flexible rubber'
        explanation: >-
          Elles servent dans un four, donc à haute température. Le nylon est destiné aux charnières.
        difficulty: 2
      - stem: 'Why was Dr. Amini''s folder most likely empty?'
        correct: 'A storage period had ended.'
        distractors:
          - 'A student removed the file.'
          - 'She used the wrong account.'
          - 'Mr. Ruiz rejected the design.'
        explanation: >-
          Les fichiers sont effacés après trente jours, et sa commande date de mars. L’étudiant a seulement dessiné la pièce.
        difficulty: 3
      - stem: 'What is suggested about Dr. Amini''s order?'
        correct: 'It is eligible for a discount.'
        distractors:
          - 'It is smaller than her first one.'
          - 'It will be ready in three days.'
          - 'It is for a display model.'
        explanation: >-
          Les universités ont 20 % de remise. La taille de la première commande est inconnue.
        difficulty: 2
      - stem: 'What does Dr. Amini ask Fabrika to do?'
        correct: 'Confirm that a file is up to date'
        distractors:
          - 'Contact one of her former students'
          - 'Make a wall thinner'
          - 'Refund an earlier purchase'
        explanation: >-
          Elle veut vérifier que la correction y figure. La paroi était déjà trop fine.
        difficulty: 2
  - id: toeic-6-p7-12
    passage: |
      **To:** All staff, Ashgrove Care Home
      **From:** Denise Porter, Director
      **Date:** January 8

      We have received a $12,000 gift from a resident's family, to be spent on improving daily life here. The residents' council has drawn up a shortlist:

      - raised garden beds, proposed by Mr. Ellery ($5,000)
      - a piano for the lounge, proposed by Ms. Vance ($7,000)
      - a cinema room, proposed by Mr. Okoro ($11,000)
      - exercise bicycles, proposed by Ms. Dubois ($4,000)

      Residents will vote on January 20. Please help anyone who has difficulty reading the ballot, but do not express your own opinion. Any money left over after the winning project will go toward day trips.

      ---

      **Ashgrove Family Newsletter — July**

      The project chosen in January has been a great success. Because the soil is at waist height, even residents who use wheelchairs can take part in the planting, and our chef has already served the first tomatoes. Pupils from Hillside School come on Wednesdays to help with the watering, and several friendships have formed. We had expected to pay for construction, but Lowell Lumber provided both materials and labor for nothing, so the entire gift remains available. Families are invited to see the results at our open afternoon on August 3.
    questions:
      - stem: 'What does Ms. Porter ask staff to do?'
        correct: 'Remain neutral'
        distractors:
          - 'Vote on January 20'
          - 'Suggest more projects'
          - 'Thank a family'
        explanation: >-
          Ils ne doivent pas donner leur avis. Ce sont les résidents qui votent.
        difficulty: 2
      - stem: 'In the e-mail, the phrase "drawn up" is closest in meaning to'
        correct: 'prepared'
        distractors:
          - 'lifted'
          - 'illustrated'
          - 'approached'
        explanation: >-
          **Draw up a list** signifie l’établir. « Illustrated » prend **draw** au sens de dessiner.
        difficulty: 2
      - stem: 'Whose proposal won the vote?'
        correct: 'Mr. Ellery''s'
        distractors:
          - 'Ms. Vance''s'
          - 'Mr. Okoro''s'
          - 'Ms. Dubois''s'
        explanation: >-
          Plantations et tomates désignent les bacs de jardinage. Le piano de Ms. Vance n’est pas évoqué en juillet.
        difficulty: 2
      - stem: 'How much will most likely be available for day trips?'
        correct: '$12,000'
        distractors:
          - '$4,000'
          - '$5,000'
          - '$7,000'
        explanation: >-
          Le chantier a été offert, donc tout le don reste. 7 000 $ serait le solde s’il avait été payé.
        difficulty: 3
      - stem: 'What happens every week at Ashgrove?'
        correct: 'Children come to visit.'
        distractors:
          - 'Families attend an open afternoon.'
          - 'A chef gives a lesson.'
          - 'Lumber is delivered.'
        explanation: >-
          Des élèves viennent le mercredi. L’après-midi des familles a lieu une fois, le 3 août.
        difficulty: 1
  - id: toeic-6-p7-13
    passage: |
      **Bluewater Freight — Sailings from Valencia to Veracruz**

      | Vessel | Departs | Arrives |
      | --- | --- | --- |
      | Aurora | May 3 | May 21 |
      | Calypso | May 10 | May 28 |
      | Meridian | May 17 | June 4 |
      | Solana | May 24 | June 11 |

      Containers must reach the terminal two days before departure. Bookings may be moved to a later sailing once at no charge; each further change costs €150.

      ---

      **To:** Bluewater Freight
      **From:** Inés Robledo, Robledo Tiles
      **Date:** May 6

      Last week you kindly moved our container from the Aurora to the Calypso. Unfortunately, the repairs to our kiln have taken longer than promised, and the tiles cannot be at the terminal until May 14. Please put us on the first sailing that we can make. The tiles are for a new airport terminal, and our customer will start laying them on June 15.

      ---

      **To:** Inés Robledo
      **From:** Marc Oliver, Bluewater Freight
      **Date:** May 7

      Dear Ms. Robledo,

      Your booking has been changed as requested, and our standard terms apply. Note that customs clearance in Veracruz is currently taking about five days. You can shorten this by sending your certificate of origin to our agent there before the ship arrives. Also, since tiles are heavy, please make sure that the loaded container does not exceed 26 tons, the limit for the truck at the other end.
    questions:
      - stem: 'Why does Ms. Robledo need to change her booking?'
        correct: 'Production has been delayed.'
        distractors:
          - 'Her customer postponed a project.'
          - 'A vessel is being repaired.'
          - 'Her container is too heavy.'
        explanation: >-
          La réparation du four retarde les carreaux. Ce n’est pas le navire qu’on répare.
        difficulty: 2
      - stem: 'On which vessel will the tiles travel?'
        correct: 'The Meridian'
        distractors:
          - 'The Aurora'
          - 'The Calypso'
          - 'The Solana'
        explanation: >-
          Livré le 14, le conteneur respecte les deux jours avant le départ du 17. Le Solana part plus tard que nécessaire.
        difficulty: 2
      - stem: 'What is suggested about Robledo Tiles?'
        correct: 'It will be charged €150.'
        distractors:
          - 'It will miss its customer''s start date.'
          - 'It is based in Veracruz.'
          - 'It has never used Bluewater.'
        explanation: >-
          C’est son deuxième changement, donc il est payant. Arrivés le 4 juin, les carreaux seront à l’heure.
        difficulty: 3
      - stem: 'According to Mr. Oliver, how can Ms. Robledo save time?'
        correct: 'By submitting a document early'
        distractors:
          - 'By hiring a second truck'
          - 'By using a different port'
          - 'By paying customs an extra fee'
        explanation: >-
          Envoyer le certificat d’origine accélère la douane. Le camion n’est cité que pour le poids.
        difficulty: 2
      - stem: 'Where will the tiles be used?'
        correct: 'At an airport'
        distractors:
          - 'At a seaport'
          - 'At a factory'
          - 'At a customs office'
        explanation: >-
          Ils équiperont un terminal d’aéroport. L’autre **terminal** est celui du port de départ.
        difficulty: 1
  - id: toeic-6-p7-14
    passage: |
      **Codeway Academy — Evening Certificates**

      **Web Design:** Mondays, 10 weeks, $900
      **Data Analysis:** Tuesdays, 12 weeks, $1,200
      **Network Security:** Wednesdays, 14 weeks, $1,500
      **Project Management:** Thursdays, 8 weeks, $800

      Classes meet from 6:30 to 9:00 P.M. Students who complete a final project with a grade of 90 or above are invited to present it at our Employers' Evening.

      ---

      **Harmon Foods — Tuition Policy**

      Employees with at least one year of service may claim 50 percent of the cost of an outside course. The company pays the full cost if the course is directly related to the employee's current duties. Written approval from a manager must be obtained before the first class. Payment is made after the employee provides proof of completion.

      ---

      **To:** Human Resources, Harmon Foods
      **From:** Jonah Reyes
      **Date:** December 12

      I attach my Codeway certificate and the approval that my manager signed in August. As you will see from her note, the course has no connection with my present work as a forklift driver, but I hope to move into the planning department one day. Giving up twelve Tuesday evenings was well worth it. Last week I presented my project on reducing food waste at the academy's Employers' Evening, and I would be glad to show it to anyone here who is interested.
    questions:
      - stem: 'Which course did Mr. Reyes take?'
        correct: 'Data Analysis'
        distractors:
          - 'Web Design'
          - 'Network Security'
          - 'Project Management'
        explanation: >-
          Douze mardis correspondent à l’analyse de données. Son « project » ne désigne pas le cours de gestion de projet.
        difficulty: 2
      - stem: 'According to the policy, what must employees do before a course starts?'
        correct: 'Get a manager''s permission'
        distractors:
          - 'Submit proof of payment'
          - 'Change departments'
          - 'Pass an entrance test'
        explanation: >-
          L’accord écrit doit précéder le premier cours. Le justificatif de réussite vient après.
        difficulty: 1
      - stem: 'How much will Mr. Reyes most likely receive?'
        correct: '$600'
        distractors:
          - '$400'
          - '$900'
          - '$1,200'
        explanation: >-
          Sans lien avec son poste, le cours est remboursé à 50 %. 1 200 $ serait la prise en charge totale.
        difficulty: 3
      - stem: 'What is suggested about Mr. Reyes''s project?'
        correct: 'It earned a high grade.'
        distractors:
          - 'It was assigned by his manager.'
          - 'It concerned forklift safety.'
          - 'It was finished in August.'
        explanation: >-
          Il faut au moins 90 pour présenter à cette soirée. Août est la date de l’accord.
        difficulty: 3
      - stem: 'What does Mr. Reyes hope to do?'
        correct: 'Take on a different role at Harmon'
        distractors:
          - 'Teach a course at Codeway'
          - 'Find a job with another food company'
          - 'Work only in the evenings'
        explanation: >-
          Il vise le service planification. Il ne parle pas de quitter l’entreprise.
        difficulty: 2
  - id: toeic-6-p7-15
    passage: |
      **Notice: Footbridge Replacement**

      The Linden Park footbridge will be closed from March 1 while Strand Engineering builds a wider one with a separate bicycle lane. The new bridge is scheduled to open on August 1. Until then, a free ferry will cross the river every twenty minutes from 7 A.M. to 7 P.M. Send comments to project officer Neil Barros at the city's Public Works Department.

      ---

      **To:** Neil Barros
      **From:** Carmen Ortiz
      **Date:** March 12

      I am a nurse at St. Anne's Hospital, on the east bank, and I walk to work from my home on the other side. My shift ends at 8 P.M., as it does for some sixty of my colleagues. The nearest road bridge adds forty minutes to our journey, along a street with no lighting. Could the city keep the service running for two more hours? I have no complaint about the crew, who are always friendly in the mornings.

      ---

      **New Bridge Opens**

      LINDEN (July 11) — Hundreds of residents crossed the new Linden Park bridge yesterday. Strand Engineering saved time by assembling the deck in its factory and floating it into place. The ribbon was cut by Carmen Ortiz, whose request to the city in March was granted within a week. The temporary ferry proved so popular that a private operator has bought it and will offer weekend sightseeing cruises beginning next spring.
    questions:
      - stem: 'How does the new bridge differ from the old one?'
        correct: 'It has a lane for cyclists.'
        distractors:
          - 'It is open to cars.'
          - 'It is closer to the hospital.'
          - 'It charges a toll.'
        explanation: >-
          Il est plus large, avec une piste cyclable. Les voitures empruntent un autre pont.
        difficulty: 1
      - stem: 'What problem does Ms. Ortiz describe?'
        correct: 'She finishes work after the last ferry.'
        distractors:
          - 'The ferry is too crowded in the mornings.'
          - 'The crew has been impolite to her.'
          - 'Her hospital has no parking.'
        explanation: >-
          Elle termine à 20 h, et le bac s’arrête à 19 h. Elle trouve l’équipage aimable.
        difficulty: 2
      - stem: 'What is suggested about the bridge?'
        correct: 'It was finished ahead of schedule.'
        distractors:
          - 'It cost more than planned.'
          - 'It was designed by Mr. Barros.'
          - 'It was built entirely at the river site.'
        explanation: >-
          Il a ouvert le 10 juillet au lieu du 1er août. Le tablier a été assemblé en usine.
        difficulty: 2
      - stem: 'Until what time did the ferry most likely run in April?'
        correct: '9 P.M.'
        distractors:
          - '7 P.M.'
          - '8 P.M.'
          - '10 P.M.'
        explanation: >-
          Sa demande de deux heures de plus a été acceptée, soit 21 h. 20 h est la fin de son service.
        difficulty: 3
      - stem: 'What will happen to the ferry?'
        correct: 'It will be used for leisure trips.'
        distractors:
          - 'It will be taken apart in a factory.'
          - 'It will be given to the hospital.'
          - 'It will remain free on weekdays.'
        explanation: >-
          Un opérateur proposera des promenades le week-end. La gratuité valait pendant les travaux.
        difficulty: 1
