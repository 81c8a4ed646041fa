exam: TOEIC
part: '3'
collection: toeic-6
groups:
  - id: toeic-6-p3-01
    script: |
      W: Hello, I'm calling from Marlowe Ceramics. We need to send a large vase to a gallery in Montreal, and I was told that you specialize in shipping artwork.
      M: That's right. We build a wooden crate to fit each piece. When does it need to be there?
      W: By the eighteenth. The gallery is photographing everything for its catalog the next day.
      M: That's no problem. To give you a price, I'll need the exact dimensions, as well as the value for insurance purposes.
      W: I know the value, but I'll have to go down to the studio to measure it. Can I call you back in ten minutes?
    questions:
      - stem: 'What does the man''s company specialize in?'
        correct: 'Transporting art'
        distractors:
          - 'Making pottery'
          - 'Printing catalogs'
          - 'Selling insurance'
        explanation: >-
          Elle expédie des œuvres. La céramique est l’activité de la cliente.
        difficulty: 1
      - stem: 'What will happen on the nineteenth?'
        correct: 'Some pictures will be taken.'
        distractors:
          - 'A gallery will open to the public.'
          - 'A crate will be built.'
          - 'A payment will be due.'
        explanation: >-
          **The next day** suit le 18 : c’est la séance photo. Aucun vernissage n’est cité.
        difficulty: 3
      - stem: 'What will the woman do next?'
        correct: 'Take some measurements'
        distractors:
          - 'Look up a price'
          - 'Call a gallery'
          - 'Wrap a vase'
        explanation: >-
          Elle descend mesurer le vase. Elle en connaît déjà la valeur.
        difficulty: 1
  - id: toeic-6-p3-02
    script: |
      M: Good morning, Ms. Varga. Before we start your dental cleaning, has anything changed since your last visit?
      W: Yes, actually. One of my back teeth hurts whenever I drink something cold. It started about a month ago.
      M: I'll ask the dentist to take a look, and she'll probably want an X-ray. That would add about twenty minutes. Do you have time today?
      W: I have to lead a meeting at eleven, but my office is just around the corner. Will my insurance cover it?
      M: Most plans pay for one set of X-rays a year. I'll have our receptionist confirm that while we get started.
    questions:
      - stem: 'What problem does the woman mention?'
        correct: 'A sensitive tooth'
        distractors:
          - 'A bad cold'
          - 'A missed appointment'
          - 'An incorrect bill'
        explanation: >-
          Une dent lui fait mal au froid. **Cold** qualifie la boisson, ce n’est pas un rhume.
        difficulty: 1
      - stem: 'What does the woman say about her workplace?'
        correct: 'It is nearby.'
        distractors:
          - 'It opens at eleven.'
          - 'It has changed insurers.'
          - 'It has recently moved.'
        explanation: >-
          **Just around the corner** signifie tout près. Onze heures est l’heure de sa réunion.
        difficulty: 2
      - stem: 'What will the receptionist do?'
        correct: 'Check the woman''s coverage'
        distractors:
          - 'Take an X-ray'
          - 'Reschedule a meeting'
          - 'Bring a cold drink'
        explanation: >-
          L’accueil vérifiera la prise en charge. La radio relève de la dentiste.
        difficulty: 2
  - id: toeic-6-p3-03
    intro: conversation with three speakers
    script: |
      W: Gary, Mateo, the city marathon is a month away. Where are we with the preparations?
      M: All the road closures have been approved. But the company that was donating bottled water has pulled out.
      W: That's twenty thousand bottles! Can we afford to buy them?
      M2: We may not have to. I spoke to the water department, and they can connect drinking stations directly to the city's supply. We'd only need paper cups.
      M: That would mean a lot less plastic to clean up, too.
      W: I like it. But we'd need more people to fill the cups. Mateo, could you post a request for volunteers on our Web site today?
    questions:
      - stem: 'What event are the speakers organizing?'
        correct: 'A race'
        distractors:
          - 'A parade'
          - 'A street market'
          - 'A cleanup day'
        explanation: >-
          Un marathon est une course. Le nettoyage n’en est qu’une conséquence.
        difficulty: 1
      - stem: 'What problem is mentioned?'
        correct: 'A sponsor has withdrawn.'
        distractors:
          - 'A road closure was refused.'
          - 'A water pipe has burst.'
          - 'A Web site is not working.'
        explanation: >-
          **Pull out** signifie se retirer. Les fermetures de rues sont approuvées.
        difficulty: 2
      - stem: 'What is Mateo asked to do?'
        correct: 'Recruit some helpers'
        distractors:
          - 'Order some paper cups'
          - 'Call the water department'
          - 'Revise a budget'
        explanation: >-
          Il doit lancer un appel aux bénévoles. Il a déjà parlé au service des eaux.
        difficulty: 2
  - id: toeic-6-p3-04
    script: |
      M: Sandra, the buyers from the German car company are arriving at two tomorrow. I thought we'd start by showing them the new welding robots.
      W: Good, that's what they're most interested in. Who's going to explain the technical side?
      M: I was planning to, but I'm worried they'll have trouble following me. Their e-mails have all been through a translator.
      W: You know, Erik in quality control grew up in Hamburg.
      M: Really? I had no idea. I'll go and see if he's free.
      W: And remember to ask reception for visitor badges. Last time, our guests had to wait at the gate for half an hour.
    questions:
      - stem: 'What will happen tomorrow?'
        correct: 'Some clients will visit a plant.'
        distractors:
          - 'Some robots will be delivered.'
          - 'The man will fly to Germany.'
          - 'A translator will be interviewed.'
        explanation: >-
          Des acheteurs viennent voir l’usine. Les robots sont déjà installés.
        difficulty: 1
      - stem: 'Why does the woman say, "Erik in quality control grew up in Hamburg"?'
        correct: 'To suggest that he could interpret'
        distractors:
          - 'To explain why he is away from work'
          - 'To recommend him for a transfer'
          - 'To correct a personnel record'
        explanation: >-
          Elle répond au problème de langue : Erik parle sans doute allemand. Aucune mutation n’est envisagée.
        difficulty: 2
      - stem: 'What does the woman remind the man to do?'
        correct: 'Request some passes'
        distractors:
          - 'Reply to an e-mail'
          - 'Repair a gate'
          - 'Reserve a table for lunch'
        explanation: >-
          Il doit demander des badges. Le portail est l’endroit où les invités avaient attendu.
        difficulty: 2
  - id: toeic-6-p3-05
    script: |
      W: Hi, I bought a soil moisture sensor from you last spring, and I'm thinking of getting twenty more for the rest of my vineyard.
      M: Glad to hear it. Has it been useful?
      W: Very. I used a third less water on that plot. The only trouble is that the signal is weak on the far side of the hill.
      M: In that case, you'll want a relay antenna at the top. It runs on a small solar panel, so there's no wiring. I'm visiting another customer in your area on Thursday. I could bring one along and test it.
      W: That would be great. Come any time after ten.
    questions:
      - stem: 'What benefit has the woman noticed?'
        correct: 'Lower water use'
        distractors:
          - 'Larger grapes'
          - 'Fewer insects'
          - 'Cheaper electricity'
        explanation: >-
          Elle a consommé un tiers d’eau en moins. Elle ne dit rien du raisin.
        difficulty: 1
      - stem: 'What does the man say about the antenna?'
        correct: 'It needs no cables.'
        distractors:
          - 'It is currently on sale.'
          - 'It comes with twenty sensors.'
          - 'It must be kept indoors.'
        explanation: >-
          **No wiring** signifie sans câblage. Les vingt capteurs sont un achat distinct.
        difficulty: 2
      - stem: 'What does the man offer to do?'
        correct: 'Try out a device on site'
        distractors:
          - 'Introduce another customer'
          - 'Replace a faulty sensor'
          - 'Mail a catalog'
        explanation: >-
          Il apportera une antenne pour la tester. L’autre client explique seulement son passage.
        difficulty: 2
  - id: toeic-6-p3-06
    script: |
      M: Joanne, I've noticed that only half of our technicians have finished the online course on data protection. The deadline's the end of this month.
      W: They tell me they can't find a free hour. They're out on service calls all day.
      M: What if we split it into ten-minute lessons that they can do on their phones between appointments?
      W: That would help. Would they still get the same certificate?
      M: Yes, the content wouldn't change. I'd just need a couple of days to reorganize it.
      W: Go ahead. I'll announce it at Friday's team meeting. And maybe I'll offer a free lunch to the first team that finishes.
    questions:
      - stem: 'Why have some technicians not finished a course?'
        correct: 'They are too busy.'
        distractors:
          - 'They find it too difficult.'
          - 'They have no phones.'
          - 'They were not told about it.'
        explanation: >-
          Ils ne trouvent pas une heure libre. La difficulté du cours n’est pas en cause.
        difficulty: 1
      - stem: 'What does the man propose?'
        correct: 'Dividing a course into short parts'
        distractors:
          - 'Extending a deadline'
          - 'Simplifying the content'
          - 'Reducing the number of service calls'
        explanation: >-
          Il propose des leçons de dix minutes. Le contenu ne changera pas.
        difficulty: 2
      - stem: 'What is the woman considering?'
        correct: 'Offering a reward'
        distractors:
          - 'Canceling a meeting'
          - 'Hiring more technicians'
          - 'Designing a certificate'
        explanation: >-
          Un déjeuner récompenserait la première équipe. La réunion est maintenue.
        difficulty: 2
  - id: toeic-6-p3-07
    intro: conversation with three speakers
    script: |
      M: Excuse me, we're from Apex Elevators. We're here to do the annual maintenance.
      W: Oh, I was expecting you tomorrow. This is our busiest day for surgery, so I can't have both elevators out of service.
      M2: We only work on one at a time. Each takes about two hours.
      W: In that case, please start with the visitors' elevator. We need the large one for moving patients until three.
      M: That's fine. Ivan, could you get the warning signs from the van?
      M2: Sure. Is it all right where it is, by the ambulance entrance?
      W: No, that area has to stay clear. Here's a permit for the staff garage.
    questions:
      - stem: 'Where does the conversation take place?'
        correct: 'At a hospital'
        distractors:
          - 'At a hotel'
          - 'At an elevator factory'
          - 'At a car repair shop'
        explanation: >-
          Chirurgie, patients et ambulances situent la scène. Les ascensoristes sont des intervenants.
        difficulty: 1
      - stem: 'Why is the woman surprised?'
        correct: 'She expected the men on another day.'
        distractors:
          - 'She did not know an elevator was broken.'
          - 'The work will cost more than planned.'
          - 'Only two workers have come.'
        explanation: >-
          Elle les attendait demain. Il s’agit d’un entretien, pas d’une panne.
        difficulty: 2
      - stem: 'What does the woman give the men?'
        correct: 'A parking pass'
        distractors:
          - 'Some warning signs'
          - 'A floor plan'
          - 'An elevator key'
        explanation: >-
          Elle remet un permis pour le garage. Les panneaux sont dans leur camionnette.
        difficulty: 2
  - id: toeic-6-p3-08
    script: |
      W: Leon, how's the new packaging for the frozen fish coming along?
      M: The paper trays passed the freezer test, and they look great. The only drawback is that each one costs four cents more than the plastic ones.
      W: Hmm. The finance director won't like that. We sell three million trays a year.
      M: True, but our two biggest customers are banning plastic next January.
      W: That's a good point. Make sure it's on the first slide when you present this. Do you have any samples that we could pass around?
      M: Only a few without printing. I'll ask the supplier to rush some finished ones over by Tuesday.
    questions:
      - stem: 'What disadvantage of the trays is mentioned?'
        correct: 'They are more expensive.'
        distractors:
          - 'They crack in the freezer.'
          - 'They look unattractive.'
          - 'They are difficult to print on.'
        explanation: >-
          Chaque barquette coûte quatre cents de plus. Le test de congélation est réussi.
        difficulty: 1
      - stem: 'What does the man imply when he says, "our two biggest customers are banning plastic next January"?'
        correct: 'A change is necessary despite its cost.'
        distractors:
          - 'A decision can wait until next year.'
          - 'The company should look for new customers.'
          - 'A sales figure is incorrect.'
        explanation: >-
          Sans changement, l’entreprise perdrait ces clients. La date crée l’urgence, elle n’invite pas à attendre.
        difficulty: 3
      - stem: 'What will the man ask a supplier for?'
        correct: 'Completed samples'
        distractors:
          - 'A lower price'
          - 'Some presentation slides'
          - 'Test results'
        explanation: >-
          Il veut des barquettes finies et imprimées. Il ne prévoit pas de négocier.
        difficulty: 2
  - id: toeic-6-p3-09
    script: |
      M: Hi, I'm writing an article for the Daily Courier about the restoration of this theater. Are you the project manager?
      W: Yes, I am. You've come on a good day. We've just removed a false ceiling in the lobby and found a painting underneath that's over a century old. Nobody knew it was there.
      M: How exciting! Will that affect the reopening?
      W: We'd planned on September, but it'll be November now. We're bringing in a specialist to clean it.
      M: Could I take a few pictures for the paper?
      W: Certainly, but this is still a building site. You'll have to sign in at the office and get a hard hat first.
    questions:
      - stem: 'Who is the man?'
        correct: 'A journalist'
        distractors:
          - 'An actor'
          - 'An architect'
          - 'A painting specialist'
        explanation: >-
          Il écrit un article. Le spécialiste n’est pas encore arrivé.
        difficulty: 1
      - stem: 'Why will the reopening be delayed?'
        correct: 'An artwork was discovered.'
        distractors:
          - 'A ceiling collapsed.'
          - 'A permit has expired.'
          - 'Funding has run out.'
        explanation: >-
          On a trouvé une peinture à nettoyer. Le faux plafond a été retiré, il ne s’est pas effondré.
        difficulty: 2
      - stem: 'What must the man do before taking pictures?'
        correct: 'Get protective equipment'
        distractors:
          - 'Obtain his editor''s approval'
          - 'Turn off his flash'
          - 'Pay a fee'
        explanation: >-
          Il lui faut un casque (**hard hat**). Aucune consigne ne porte sur le flash.
        difficulty: 2
  - id: toeic-6-p3-10
    script: |
      W: Raymond, a driver just called from Highway Six. The cooling unit on her trailer has stopped, and she's carrying twelve tons of strawberries.
      M: How far is she from the distribution center?
      W: Three hours. The temperature's fine for now, but it won't be for long.
      M: Then she shouldn't keep going. We have a contract with a repair shop in Fulton, about fifteen minutes from there. Send her the address, and I'll tell them that she's coming.
      W: What if they can't fix it quickly?
      M: Good question. Jake's heading back that way with an empty trailer. Ask him to stop in Fulton too, in case we have to transfer the load.
    questions:
      - stem: 'What is the problem?'
        correct: 'Some equipment has failed.'
        distractors:
          - 'A highway has been closed.'
          - 'A driver is lost.'
          - 'Some fruit was left behind.'
        explanation: >-
          Le groupe frigorifique s’est arrêté. Les fraises sont bien à bord.
        difficulty: 1
      - stem: 'What does the man say he will do?'
        correct: 'Alert a repair shop'
        distractors:
          - 'Drive to Fulton'
          - 'Send an address'
          - 'Renew a contract'
        explanation: >-
          Il prévient le garage. L’envoi de l’adresse revient à la femme.
        difficulty: 2
      - stem: 'Why will Jake be contacted?'
        correct: 'His vehicle may be needed.'
        distractors:
          - 'He is a trained mechanic.'
          - 'He manages a distribution center.'
          - 'He is behind schedule.'
        explanation: >-
          Sa remorque vide pourrait reprendre la cargaison. Rien ne dit qu’il sait réparer.
        difficulty: 2
  - id: toeic-6-p3-11
    passage: |
      | Floor | Exhibition |
      | --- | --- |
      | 1 | Ancient Coins |
      | 2 | Desert Wildlife |
      | 3 | History of Radio |
      | 4 | Modern Glass |
    script: |
      M: Hello, two adult tickets, please. We only have an hour before our train. Is there anything that you'd especially recommend?
      W: Well, the glass collection is our most famous, but it's here all year. The radio exhibition closes on Sunday, and you can record your own news broadcast.
      M: Let's do that one, then. My father used to repair old sets. Is there somewhere we can leave these suitcases?
      W: There are lockers just past the stairs. And since it's after four, your tickets are half price. That'll be twelve dollars altogether.
      M: Oh, that's a nice surprise. Here you are.
    questions:
      - stem: 'Look at the graphic. Which floor will the man visit?'
        correct: 'Floor 3'
        distractors:
          - 'Floor 1'
          - 'Floor 2'
          - 'Floor 4'
        explanation: >-
          Il choisit l’exposition sur la radio. Le verre, au quatrième, reste visible toute l’année.
        difficulty: 2
      - stem: 'What does the man ask about?'
        correct: 'Luggage storage'
        distractors:
          - 'Train times'
          - 'Guided tours'
          - 'Repair services'
        explanation: >-
          Il veut déposer ses valises. Il connaît déjà l’heure de son train.
        difficulty: 1
      - stem: 'Why does the man receive a discount?'
        correct: 'It is late in the day.'
        distractors:
          - 'He is a museum member.'
          - 'An exhibition is closed.'
          - 'He has a rail ticket.'
        explanation: >-
          Le demi-tarif s’applique après 16 h. L’exposition ne ferme que dimanche.
        difficulty: 2
  - id: toeic-6-p3-12
    passage: |
      | Error code | Meaning |
      | --- | --- |
      | E1 | Door open |
      | E2 | Low water |
      | E3 | Overloaded |
      | E4 | Blocked filter |
    script: |
      W: Technical support, this is Dana. How can I help?
      M: Hi, I work at a veterinary clinic, and the machine we use to sterilize our instruments has stopped in the middle of a cycle. I've checked the door, and it's shut properly.
      W: Is there a code on the display?
      M: Yes, it says [[E4|E four]]. We have an operation at noon, so I'm a bit anxious.
      W: Don't worry, you can fix that yourself in five minutes. Let the machine cool down first, though. I'll text you a link to a video that shows each step.
      M: Thanks. Let me give you my mobile number.
    questions:
      - stem: 'Look at the graphic. What is wrong with the machine?'
        correct: 'A filter is blocked.'
        distractors:
          - 'The door is open.'
          - 'The water level is low.'
          - 'It is overloaded.'
        explanation: >-
          Le code E4 signale un filtre bouché. Il a vérifié que la porte est fermée.
        difficulty: 1
      - stem: 'Why is the man anxious?'
        correct: 'A procedure is scheduled soon.'
        distractors:
          - 'A warranty has expired.'
          - 'He has lost some instruments.'
          - 'He is working alone today.'
        explanation: >-
          Une opération est prévue à midi. Les instruments sont dans la machine, pas perdus.
        difficulty: 2
      - stem: 'What will the woman send?'
        correct: 'Video instructions'
        distractors:
          - 'A replacement part'
          - 'A repair technician'
          - 'A service invoice'
        explanation: >-
          Elle envoie un lien vers une vidéo. Il peut réparer sans technicien.
        difficulty: 1
  - id: toeic-6-p3-13
    passage: |
      | Candidate | Specialty |
      | --- | --- |
      | Aisha Bello | Bridges |
      | Tom Reiner | Tunnels |
      | Mei Sato | Airports |
      | Carl Dufour | Railways |
    script: |
      M: Good news, Fiona. We won the contract for the tunnel under the river. The city wants us to begin in March.
      W: That's wonderful! But all our senior engineers are tied up with the airport until summer.
      M: I know, so I asked the recruitment agency for some names. Here's their list. I'd like someone who has done exactly this kind of project before.
      W: Then there's only one choice. Can we arrange an interview this week?
      M: It'll have to be by video, since all four are working overseas at the moment.
      W: Fine. I'll reserve the small conference room for Thursday morning.
    questions:
      - stem: 'What news does the man share?'
        correct: 'The firm has been awarded a project.'
        distractors:
          - 'An airport has been completed early.'
          - 'A senior engineer is retiring.'
          - 'The firm is opening an overseas office.'
        explanation: >-
          Ils ont remporté le contrat du tunnel. L’aéroport les occupe jusqu’à l’été.
        difficulty: 1
      - stem: 'Look at the graphic. Who will most likely be interviewed?'
        correct: 'Tom Reiner'
        distractors:
          - 'Aisha Bello'
          - 'Mei Sato'
          - 'Carl Dufour'
        explanation: >-
          Il faut un spécialiste des tunnels. La rivière peut faire penser à tort aux ponts.
        difficulty: 2
      - stem: 'Why will the interview be held by video?'
        correct: 'The candidate is abroad.'
        distractors:
          - 'No room is available.'
          - 'The woman will be traveling.'
          - 'The agency requires it.'
        explanation: >-
          Les candidats travaillent **overseas**. Une salle sera bien réservée.
        difficulty: 2
