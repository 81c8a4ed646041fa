exam: TOEIC
part: '4'
collection: toeic-6
groups:
  - id: toeic-6-p4-01
    intro: telephone message
    script: |
      W: Hello, this message is for Mr. Delgado. It's Karen from Westside Hearing Center. Your new hearing aids have come in, a week sooner than we expected. You'll need a fitting appointment, which takes about forty-five minutes, and we have openings on Wednesday and Friday afternoon. Please bring your mobile phone with you, so that we can set up the application that controls the volume. Also, you asked whether we could do anything with your old pair. We can. We work with a charity that repairs them and gives them to people who can't afford their own. Call us back to choose a time.
    questions:
      - stem: 'Why is the speaker calling?'
        correct: 'To say that an order has arrived'
        distractors:
          - 'To apologize for a delay'
          - 'To cancel Wednesday''s appointment'
          - 'To give some test results'
        explanation: >-
          Les appareils sont arrivés. Ils sont en avance, pas en retard.
        difficulty: 1
      - stem: 'Why should the listener bring his phone?'
        correct: 'To have software set up'
        distractors:
          - 'To show proof of payment'
          - 'To have it repaired'
          - 'To record instructions'
        explanation: >-
          On y configurera l’application de réglage. La réparation concerne ses anciens appareils.
        difficulty: 2
      - stem: 'What does the speaker say about the listener''s old devices?'
        correct: 'They can be donated.'
        distractors:
          - 'They cannot be repaired.'
          - 'They are under warranty.'
          - 'They can be traded for a discount.'
        explanation: >-
          Une association les redistribue. Aucune remise n’est promise en échange.
        difficulty: 2
  - id: toeic-6-p4-02
    intro: excerpt from a meeting
    script: |
      M: Before you start your shifts, I want to talk about the suggestion box. Several of you wrote that standing on the concrete floor all day is hard on your backs. So last month we put rubber mats at the workstations on line one, as an experiment. Well, now people from the other lines are asking to transfer there. I've ordered mats for the entire plant, and they'll be laid this weekend. To make that easier, please clear everything from the floor around your station before you leave on Friday. And keep those suggestions coming. I do read every one of them.
    questions:
      - stem: 'What did employees complain about?'
        correct: 'Physical discomfort'
        distractors:
          - 'Long shifts'
          - 'Noisy machines'
          - 'A lack of storage space'
        explanation: >-
          Le sol en béton leur fait mal au dos. La durée des postes n’est pas critiquée.
        difficulty: 2
      - stem: 'What does the speaker imply when he says, "people from the other lines are asking to transfer there"?'
        correct: 'A trial has been successful.'
        distractors:
          - 'A supervisor is unpopular.'
          - 'Line one is short of workers.'
          - 'Transfers are not permitted.'
        explanation: >-
          Tout le monde veut profiter des tapis. Il ne signale aucun manque de personnel.
        difficulty: 3
      - stem: 'What should listeners do on Friday?'
        correct: 'Tidy their work areas'
        distractors:
          - 'Lay down some mats'
          - 'Leave work early'
          - 'Vote on a suggestion'
        explanation: >-
          Ils doivent dégager le sol. Les tapis seront posés le week-end.
        difficulty: 2
  - id: toeic-6-p4-03
    intro: tour information
    script: |
      W: Welcome to Silverleaf Tea Estate. Our family has been growing tea on these hills for four generations. The morning mist you can see around us slows the growth of the leaves, and that's what gives our tea its sweet flavor. In a moment, you'll each get a basket and try picking some yourselves. Take only the top two leaves from each stem. Then we'll go into the drying house, and we'll finish with a tasting on the veranda. One word of warning: it rained last night, and the paths are slippery, so please hold on to the rope as we go down.
    questions:
      - stem: 'According to the speaker, what gives the tea its flavor?'
        correct: 'The local climate'
        distractors:
          - 'A drying technique'
          - 'Added sugar'
          - 'The age of the plants'
        explanation: >-
          La brume ralentit la pousse. Le séchage n’est qu’une étape de la visite.
        difficulty: 2
      - stem: 'What will happen at the end of the tour?'
        correct: 'Visitors will sample a product.'
        distractors:
          - 'Visitors will pick some leaves.'
          - 'Baskets will be sold.'
          - 'A family will be introduced.'
        explanation: >-
          La visite finit par une dégustation. La cueillette a lieu au début.
        difficulty: 1
      - stem: 'What does the speaker warn listeners about?'
        correct: 'Wet ground'
        distractors:
          - 'Hot equipment'
          - 'Biting insects'
          - 'Sharp tools'
        explanation: >-
          Les sentiers glissent après la pluie. Aucun outil n’est distribué.
        difficulty: 1
  - id: toeic-6-p4-04
    intro: advertisement
    script: |
      M: Why buy a machine that you'll only use for a week? At Granite Equipment Rental, contractors can choose from more than five hundred excavators, lifts, and generators, none of them more than three years old. We deliver straight to your job site. And if a machine ever breaks down, we'll bring you another within two hours, or that day's rental is free. This month, we're celebrating the opening of our fourth branch, on Industrial Parkway. Stop by any morning for a complimentary breakfast, and enter our drawing to win a set of professional power tools. Granite Equipment Rental. We keep you working.
    questions:
      - stem: 'Who is the advertisement intended for?'
        correct: 'Construction professionals'
        distractors:
          - 'Delivery drivers'
          - 'Restaurant owners'
          - 'Car buyers'
        explanation: >-
          Elle vise les **contractors**, entrepreneurs du bâtiment. La livraison est un service du loueur.
        difficulty: 1
      - stem: 'What does the company promise?'
        correct: 'Quick replacements'
        distractors:
          - 'The lowest rates in town'
          - 'Free operator training'
          - 'Three-year contracts'
        explanation: >-
          Une machine en panne est remplacée en deux heures. Trois ans est l’âge maximal du matériel.
        difficulty: 2
      - stem: 'What is the company celebrating?'
        correct: 'A new location'
        distractors:
          - 'Its fourth anniversary'
          - 'An industry award'
          - 'A new line of tools'
        explanation: >-
          Elle ouvre sa quatrième agence. **Fourth** ne désigne pas un anniversaire.
        difficulty: 2
  - id: toeic-6-p4-05
    intro: announcement
    script: |
      W: Good morning, and welcome to the second day of the Clean Energy Forum. I have one change to announce. Professor Lindt, who was going to speak about battery storage at ten, has lost his voice. His research partner, Doctor Amina Yusuf, will give the talk in his place, at the same time and in the same room. Also, many of you have asked about this afternoon's visit to the tidal power station. I know the sign-up sheet is full, but we've just found a second bus. Come to the registration desk during the coffee break, and bring photo identification, which the station requires for entry.
    questions:
      - stem: 'What has changed about a talk?'
        correct: 'The presenter'
        distractors:
          - 'The starting time'
          - 'The room'
          - 'The topic'
        explanation: >-
          Dr. Yusuf remplace le professeur. L’heure et la salle restent les mêmes.
        difficulty: 1
      - stem: 'What does the speaker mean when she says, "we''ve just found a second bus"?'
        correct: 'More people can join a trip.'
        distractors:
          - 'A vehicle had been reported missing.'
          - 'A departure will be delayed.'
          - 'Some attendees went to the wrong stop.'
        explanation: >-
          La liste était pleine : des places s’ajoutent. **Found** ne signifie pas que le bus était perdu.
        difficulty: 2
      - stem: 'What should some listeners bring to the desk?'
        correct: 'An identity document'
        distractors:
          - 'A conference program'
          - 'A payment receipt'
          - 'A photograph of the station'
        explanation: >-
          **Photo identification** est une pièce d’identité avec photo, pas une photographie du site.
        difficulty: 2
  - id: toeic-6-p4-06
    intro: news report
    script: |
      M: In regional news, the Port of Salter handled a record two million containers last year. Officials credit the deepening of the harbor, which has allowed much larger ships to dock. But the growth has a downside. People living nearby say that lines of trucks now block their streets from early morning. In response, the port announced today that it will build a rail link to carry freight directly to an inland terminal. Construction will take three years. Until then, trucking companies will be offered lower fees if they collect their containers at night. You can see a map of the proposed route on our Web site.
    questions:
      - stem: 'What led to the port''s growth?'
        correct: 'It can receive bigger vessels.'
        distractors:
          - 'It opened a rail link.'
          - 'It reduced all of its fees.'
          - 'A competing port shut down.'
        explanation: >-
          Le port a été approfondi. La liaison ferroviaire reste à construire.
        difficulty: 2
      - stem: 'What have residents complained about?'
        correct: 'Traffic congestion'
        distractors:
          - 'Water pollution'
          - 'Construction noise'
          - 'Higher taxes'
        explanation: >-
          Les camions bloquent leurs rues. Le chantier n’a pas commencé.
        difficulty: 1
      - stem: 'How can trucking companies save money?'
        correct: 'By making pickups at night'
        distractors:
          - 'By using an inland terminal'
          - 'By booking on a Web site'
          - 'By signing three-year contracts'
        explanation: >-
          Les tarifs baissent la nuit. Trois ans est la durée des travaux.
        difficulty: 2
  - id: toeic-6-p4-07
    intro: talk
    script: |
      W: All right, everyone, let's continue with our course for new help desk agents. This morning you learned how to log a call. Now I'd like to focus on language. Our callers are mostly farmers using our herd management software, and they're experts on cattle, not computers. So avoid technical terms. Instead of telling someone to clear the cache, describe exactly which button to press. I'm going to play two recordings of real calls about the same problem. One was solved in four minutes, and the other took twenty-five. As you listen, write down what the first agent does differently. Then we'll compare notes.
    questions:
      - stem: 'Who are the listeners?'
        correct: 'Customer support trainees'
        distractors:
          - 'Cattle farmers'
          - 'Software developers'
          - 'Language teachers'
        explanation: >-
          Ce sont de nouveaux agents d’assistance. Les éleveurs sont leurs clients.
        difficulty: 2
      - stem: 'What advice does the speaker give?'
        correct: 'Use simple words'
        distractors:
          - 'Keep calls under four minutes'
          - 'Speak more loudly'
          - 'Transfer difficult calls'
        explanation: >-
          **Avoid technical terms**. Les quatre minutes sont un exemple, pas une règle.
        difficulty: 1
      - stem: 'What will the listeners do next?'
        correct: 'Take notes on some examples'
        distractors:
          - 'Record their own voices'
          - 'Call some customers'
          - 'Learn how to log a call'
        explanation: >-
          Ils écoutent deux appels en écrivant. La saisie d’un appel a été vue le matin.
        difficulty: 2
  - id: toeic-6-p4-08
    intro: telephone message
    script: |
      M: Hi, Ms. Kaplan. This is Owen Reed, the site manager at the Elm Street apartments. I know that you're planning to bring some investors through on Thursday. Unfortunately, that's now the only day we can get the crane to lift the roof beams, and no visitors are allowed on site while it's operating. Would Friday work instead? It might actually be better, because the model apartment will be painted by then, and they'll be able to see what the finished units will look like. Either way, please send me everyone's shoe size so that I can have safety boots ready for them.
    questions:
      - stem: 'What is the purpose of the message?'
        correct: 'To propose a different date'
        distractors:
          - 'To ask for more investment'
          - 'To report an accident'
          - 'To order some roof beams'
        explanation: >-
          Il suggère vendredi au lieu de jeudi. Les investisseurs viennent seulement visiter.
        difficulty: 1
      - stem: 'What will be ready by Friday?'
        correct: 'A sample unit'
        distractors:
          - 'A financial report'
          - 'A parking area'
          - 'The entire roof'
        explanation: >-
          L’appartement témoin sera peint. Seules les poutres du toit auront été levées.
        difficulty: 2
      - stem: 'Why does the speaker need some information?'
        correct: 'To prepare footwear'
        distractors:
          - 'To print name badges'
          - 'To order lunch'
          - 'To arrange transportation'
        explanation: >-
          Les pointures servent à prévoir des bottes. Il ne demande pas les noms.
        difficulty: 1
  - id: toeic-6-p4-09
    intro: announcement
    passage: |
      | Group | Meeting point |
      | --- | --- |
      | Assembly | North parking lot |
      | Packaging | Front lawn |
      | Laboratory | Bus shelter |
      | Offices | Sports field |
    script: |
      W: Attention, all employees. We'll be holding our fire drill at eleven this morning. When the alarm sounds, shut down your machine, leave by the nearest exit, and go to your group's meeting point. There's one change to the posted list. The north parking lot is being used to store building materials, so the group that normally meets there should join the office staff instead. Last time, it took us six minutes to empty the building, mainly because people went back for their coats. Our goal today is four. Supervisors, once you've counted your team, please report to me by radio.
    questions:
      - stem: 'Look at the graphic. Where should assembly workers go today?'
        correct: 'To the sports field'
        distractors:
          - 'To the north parking lot'
          - 'To the front lawn'
          - 'To the bus shelter'
        explanation: >-
          Ils rejoignent les bureaux, au terrain de sport. Leur parking habituel est encombré.
        difficulty: 3
      - stem: 'Why was the last drill slow?'
        correct: 'People returned for belongings.'
        distractors:
          - 'An exit was blocked by materials.'
          - 'The alarm was too quiet.'
          - 'A list was out of date.'
        explanation: >-
          Certains sont retournés chercher leur manteau. Les matériaux occupent le parking, pas une sortie.
        difficulty: 2
      - stem: 'What should supervisors do?'
        correct: 'Confirm a head count'
        distractors:
          - 'Sound the alarm'
          - 'Lock the building'
          - 'Hand out radios'
        explanation: >-
          Ils comptent leur équipe puis rendent compte. La radio sert à transmettre ce résultat.
        difficulty: 2
  - id: toeic-6-p4-10
    intro: excerpt from a meeting
    passage: |
      | Requested feature | Votes |
      | --- | --- |
      | Longer battery life | 410 |
      | Larger screen | 320 |
      | Waterproof case | 250 |
      | Lighter weight | 140 |
    script: |
      M: Let's turn to the next version of our handheld scanner. We asked warehouse customers which improvement they'd most like to see, and here are the results. The top request is already taken care of, thanks to the new supplier we signed with in June. So I'd like this team to concentrate on the second most popular one. The challenge is to do it without raising the price. We'll be showing the product at the logistics fair in Rotterdam in April, which means that we need a working model by February. Please bring some rough sketches to our meeting next Monday.
    questions:
      - stem: 'Look at the graphic. What will the team work on?'
        correct: 'A larger screen'
        distractors:
          - 'Longer battery life'
          - 'A waterproof case'
          - 'Lighter weight'
        explanation: >-
          L’équipe traite la deuxième demande. La première, l’autonomie, est déjà réglée.
        difficulty: 2
      - stem: 'What will happen in April?'
        correct: 'A product will be displayed.'
        distractors:
          - 'A supplier will be chosen.'
          - 'A price will be increased.'
          - 'A survey will be sent out.'
        explanation: >-
          Le scanner sera montré au salon. Le fournisseur a été choisi en juin.
        difficulty: 2
      - stem: 'What should listeners bring on Monday?'
        correct: 'Some drawings'
        distractors:
          - 'A working model'
          - 'Their passports'
          - 'Customer lists'
        explanation: >-
          **Sketches** signifie croquis. Le prototype est attendu pour février.
        difficulty: 1
