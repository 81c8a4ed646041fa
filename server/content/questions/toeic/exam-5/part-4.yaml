exam: TOEIC
part: '4'
collection: toeic-5
groups:
  - id: toeic-5-p4-01
    intro: announcement
    script: |
      W: Good afternoon, visitors. The Museum of Flight will be closing at four today, one hour earlier than usual, so that we can prepare the main hall for a private reception. We apologize for any inconvenience. If you haven't had time to see everything, keep your ticket. It will be valid for a second visit any day this month. The last showing of our film about early balloon travel begins in ten minutes in the upstairs theater, and a few seats are still available. Finally, before you leave, please remember to return your audio guide to the desk beside the gift shop. Thank you for visiting.
    questions:
      - stem: 'Why is the museum closing early?'
        correct: 'An event is being set up.'
        distractors:
          - 'A storm is approaching.'
          - 'A hall needs urgent repairs.'
          - 'A film is being shot.'
        explanation: >-
          On prépare une réception privée. Le film est projeté, pas tourné.
        difficulty: 2
      - stem: 'Why should listeners keep their tickets?'
        correct: 'To come back another day'
        distractors:
          - 'To get a gift shop discount'
          - 'To enter a reception'
          - 'To claim a refund'
        explanation: >-
          Le billet vaut pour une seconde visite. La boutique sert seulement de repère.
        difficulty: 1
      - stem: 'What are listeners reminded to do?'
        correct: 'Hand in a device'
        distractors:
          - 'Collect their coats'
          - 'Reserve a seat'
          - 'Complete a survey'
        explanation: >-
          Ils doivent rendre l’audioguide. Aucune réservation n’est demandée pour le film.
        difficulty: 2
  - id: toeic-5-p4-02
    intro: telephone message
    script: |
      M: Hi, Teresa, it's Bill at the Eastport depot. I've got a problem with tomorrow's delivery of medical supplies to the island. The ferry company has just canceled its morning crossing because of engine trouble. There's another boat at three, but the clinic closes at four, and the crossing takes ninety minutes. I could put the boxes on the mail plane instead. It would cost about two hundred dollars more, and I'm not allowed to spend that without your approval. The airline needs to know by six tonight, so please call me as soon as you're out of your meeting. Thanks.
    questions:
      - stem: 'Why was a crossing canceled?'
        correct: 'A boat has a mechanical problem.'
        distractors:
          - 'The sea is too rough.'
          - 'Too few tickets were sold.'
          - 'A port is closed.'
        explanation: >-
          **Engine trouble** est une panne de moteur. La météo n’est pas évoquée.
        difficulty: 1
      - stem: 'What does the speaker imply when he says, "the crossing takes ninety minutes"?'
        correct: 'A delivery would arrive too late.'
        distractors:
          - 'A trip is shorter than he expected.'
          - 'Some supplies might spoil.'
          - 'He will miss a meeting.'
        explanation: >-
          Parti à 15 h, le bateau arriverait après la fermeture de 16 h. Rien n’indique des produits périssables.
        difficulty: 3
      - stem: 'What does the speaker need from the listener?'
        correct: 'Authorization for an expense'
        distractors:
          - 'The address of a clinic'
          - 'A ride to the airport'
          - 'A copy of a timetable'
        explanation: >-
          Il lui faut un accord pour 200 $ de plus. Il connaît déjà les horaires.
        difficulty: 2
  - id: toeic-5-p4-03
    intro: talk
    script: |
      W: Welcome to today's workshop on beekeeping as a business. I know most of you already keep a few hives as a hobby, so I'll skip the basics. When I started selling honey twelve years ago, my biggest mistake was charging too little. I'd counted the jars and the labels, but I'd forgotten about my own time. So this morning we'll work out what it really costs you to produce one jar. After lunch, an inspector from the health department will explain the rules on labeling. Now, please find a partner and take a few minutes to list every expense you had last season.
    questions:
      - stem: 'Who most likely are the listeners?'
        correct: 'Amateur beekeepers'
        distractors:
          - 'Health inspectors'
          - 'Professional accountants'
          - 'Grocery store managers'
        explanation: >-
          Ils ont des ruches **as a hobby**. L’inspecteur est un intervenant.
        difficulty: 1
      - stem: 'What mistake did the speaker make?'
        correct: 'She set her prices too low.'
        distractors:
          - 'She used the wrong kind of label.'
          - 'She bought too many hives.'
          - 'She forgot to order jars.'
        explanation: >-
          **Charging too little** signifie vendre trop bas. Elle avait oublié son temps, pas les pots.
        difficulty: 2
      - stem: 'What will listeners do next?'
        correct: 'Work in pairs'
        distractors:
          - 'Break for lunch'
          - 'Taste some honey'
          - 'Listen to a guest'
        explanation: >-
          **Find a partner** annonce un travail à deux. L’invité parle après le déjeuner.
        difficulty: 1
  - id: toeic-5-p4-04
    intro: advertisement
    script: |
      M: Ready for a career that's always in demand? At Ironwood Technical College, you can become a qualified electrician in just eighteen months. Our classes meet in the evening, so you won't have to give up your current job while you study. You'll learn in our brand-new training house, where every room is wired just like a real home. And thanks to our partnerships with local contractors, nine out of ten students receive a job offer before they graduate. Come and see for yourself at our open house on Saturday, August fifth. Apply in person that day, and we'll waive the fifty-dollar application fee.
    questions:
      - stem: 'What is being advertised?'
        correct: 'A vocational program'
        distractors:
          - 'A home repair service'
          - 'A new housing development'
          - 'An employment agency'
        explanation: >-
          Il s’agit d’une formation d’électricien. La maison sert aux travaux pratiques.
        difficulty: 1
      - stem: 'What does the speaker say about the schedule?'
        correct: 'It suits people who work.'
        distractors:
          - 'It changes every month.'
          - 'It includes Saturday classes.'
          - 'It is chosen by each student.'
        explanation: >-
          Les cours du soir permettent de garder son emploi. Le samedi est la journée portes ouvertes.
        difficulty: 2
      - stem: 'What can listeners do on August fifth?'
        correct: 'Avoid paying a fee'
        distractors:
          - 'Attend a graduation'
          - 'Receive free tools'
          - 'Interview with contractors'
        explanation: >-
          **Waive a fee** signifie en dispenser. Les entreprises partenaires ne sont pas annoncées ce jour-là.
        difficulty: 2
  - id: toeic-5-p4-05
    intro: excerpt from a meeting
    script: |
      W: Next, an update on our smart thermostat. As you know, we'd planned to release it in January. But the hardware passed its final tests early, and management now wants it in stores by October, when people start turning on their heating. That gives our team much less time to finish the mobile application. I've seen a few worried faces, so let me add this: six programmers from the Dublin office just finished their project. You'll meet them on Monday's video call. Before then, I'd like each of you to send me a list of your remaining tasks, ranked by importance.
    questions:
      - stem: 'What has changed?'
        correct: 'A release date'
        distractors:
          - 'A product''s name'
          - 'A testing procedure'
          - 'An office location'
        explanation: >-
          La sortie passe de janvier à octobre. Les tests ont fini tôt, sans changer de méthode.
        difficulty: 1
      - stem: 'Why does the speaker say, "six programmers from the Dublin office just finished their project"?'
        correct: 'To reassure listeners that help is coming'
        distractors:
          - 'To criticize listeners for being slow'
          - 'To announce an award'
          - 'To explain a budget cut'
        explanation: >-
          Elle répond aux visages inquiets en annonçant des renforts. Ce n’est pas un reproche.
        difficulty: 3
      - stem: 'What should listeners send the speaker?'
        correct: 'A list of priorities'
        distractors:
          - 'Some test results'
          - 'Their travel preferences'
          - 'A video recording'
        explanation: >-
          Elle veut les tâches classées par importance. La vidéo désigne l’appel de lundi.
        difficulty: 2
  - id: toeic-5-p4-06
    intro: broadcast
    script: |
      M: And now for your morning traffic report. Drivers on Route Nine should expect long delays between ten and noon, as three oversized trucks carry turbine blades to the new wind farm at Copper Ridge. Each blade is seventy meters long, so the trucks will be moving at walking speed, and passing won't be permitted. If you're heading to the airport, take Valley Road instead. Police are also asking people who want to watch not to stop on the shoulder. A viewing area has been set up at the high school. Stay tuned, because after the break I'll be talking with the mayor about next year's budget.
    questions:
      - stem: 'What will cause delays?'
        correct: 'The transport of large parts'
        distractors:
          - 'Repairs to a bridge'
          - 'A walking race'
          - 'Strong winds'
        explanation: >-
          Des camions transportent des pales géantes. **Walking speed** décrit leur lenteur, pas une course.
        difficulty: 2
      - stem: 'Why would listeners go to the high school?'
        correct: 'To watch some vehicles pass'
        distractors:
          - 'To catch an airport shuttle bus'
          - 'To meet the mayor'
          - 'To apply for a job'
        explanation: >-
          Une **viewing area** y est aménagée. Pour l’aéroport, on conseille seulement une autre route.
        difficulty: 2
      - stem: 'What will listeners hear after the break?'
        correct: 'An interview'
        distractors:
          - 'A weather forecast'
          - 'Some music'
          - 'Sports results'
        explanation: >-
          Il s’entretiendra avec le maire. Aucun bulletin météo n’est annoncé.
        difficulty: 1
  - id: toeic-5-p4-07
    intro: instructions
    script: |
      W: Thanks for volunteering at today's blood drive. We're expecting about two hundred donors, which is a record for us. The nurses will handle everything medical. Your job is to look after people once they've finished. Walk each donor to the rest area, offer juice and a snack, and make sure they stay seated for fifteen minutes. Some will tell you they feel fine and need to get back to work, but please don't make exceptions. If anyone seems dizzy, raise your hand and a nurse will come over. Now, so that everyone can recognize you, please put on one of these red vests.
    questions:
      - stem: 'What is special about today''s event?'
        correct: 'More people than ever are expected.'
        distractors:
          - 'It is being held in a new location.'
          - 'It will be shown on television.'
          - 'No nurses are available.'
        explanation: >-
          Deux cents donneurs, c’est **a record**. Le mot ne désigne pas ici un enregistrement.
        difficulty: 2
      - stem: 'What does the speaker emphasize?'
        correct: 'Donors must rest before leaving.'
        distractors:
          - 'Volunteers must not eat the snacks.'
          - 'Forms must be signed.'
          - 'Donors must be served quickly.'
        explanation: >-
          Ils restent assis quinze minutes, sans exception. Leur hâte de repartir n’y change rien.
        difficulty: 2
      - stem: 'What will the listeners do next?'
        correct: 'Put on special clothing'
        distractors:
          - 'Raise their hands'
          - 'Arrange some chairs'
          - 'Give blood'
        explanation: >-
          Ils enfilent un gilet rouge. Lever la main sert en cas de malaise.
        difficulty: 1
  - id: toeic-5-p4-08
    intro: speech
    script: |
      M: Thank you all for joining us on the factory floor. The piano you see beside me is the fifty thousandth instrument built by Aldous and Company. When my grandmother founded this business, she had three employees and finished one piano a month. We've grown a great deal since then, but every keyboard is still adjusted by hand, just as it was in her day. Several collectors have made generous offers for this piano. However, we've decided to give it to the city's music school. One of its students, Mina Park, is with us today, and she's now going to play its very first piece.
    questions:
      - stem: 'What is being celebrated?'
        correct: 'A production milestone'
        distractors:
          - 'The founder''s retirement'
          - 'The opening of a school'
          - 'A company merger'
        explanation: >-
          C’est le cinquante millième piano. La fondatrice n’est citée que pour l’histoire.
        difficulty: 2
      - stem: 'According to the speaker, what has not changed?'
        correct: 'Some work is done manually.'
        distractors:
          - 'The staff is very small.'
          - 'One piano is built each month.'
          - 'Prices remain low.'
        explanation: >-
          Les claviers sont toujours réglés à la main. Un piano par mois, c’était au début.
        difficulty: 2
      - stem: 'What will happen to the piano?'
        correct: 'It will be donated.'
        distractors:
          - 'It will be sold to a collector.'
          - 'It will stay in the factory.'
          - 'It will be taken on tour.'
        explanation: >-
          Il est offert à l’école de musique. Les offres des collectionneurs sont écartées.
        difficulty: 1
  - id: toeic-5-p4-09
    intro: excerpt from a meeting
    passage: |
      | Warehouse | Orders shipped on time |
      | --- | --- |
      | Bristol | 98% |
      | Leeds | 94% |
      | Glasgow | 89% |
      | Cardiff | 81% |
    script: |
      W: Let's look at last quarter's shipping figures. Our target is ninety-five percent on time, and only one warehouse reached it. I'm not too worried about the lowest score, since that site was flooded for a week in February. What does concern me is the warehouse at eighty-nine percent. It's been slipping for three quarters in a row, and we don't know why. I'm going to spend next week there, talking to the staff and watching how orders are picked. While I'm away, Dennis will lead our daily meetings, so please send him anything you'd like to discuss.
    questions:
      - stem: 'What happened in February?'
        correct: 'A site suffered water damage.'
        distractors:
          - 'A target was raised.'
          - 'A warehouse was opened.'
          - 'Some drivers went on strike.'
        explanation: >-
          Un entrepôt a été inondé (**flooded**). L’objectif n’a pas été modifié.
        difficulty: 2
      - stem: 'Look at the graphic. Where will the speaker go next week?'
        correct: 'Glasgow'
        distractors:
          - 'Bristol'
          - 'Leeds'
          - 'Cardiff'
        explanation: >-
          Elle visite le site à 89 %. Cardiff a le pire score, mais la cause en est connue.
        difficulty: 2
      - stem: 'What will Dennis do?'
        correct: 'Run some meetings'
        distractors:
          - 'Travel with the speaker'
          - 'Interview warehouse staff'
          - 'Prepare new figures'
        explanation: >-
          Il animera les réunions quotidiennes. C’est elle qui parlera au personnel.
        difficulty: 1
  - id: toeic-5-p4-10
    intro: telephone message
    passage: |
      | Day | Work |
      | --- | --- |
      | Monday | Remove old windows |
      | Tuesday | Install new windows |
      | Wednesday | Insulate attic |
      | Thursday | Paint frames |
    script: |
      M: Hello, Ms. Abbott. It's Ray from Snug Home Renovations. I've e-mailed you the schedule for next week's work. You mentioned that you teach online from home, so I wanted to give you a warning. Most of the job is fairly quiet, but the machine we use to blow insulation into the attic is extremely loud. You may want to work somewhere else that day. Also, I have some good news. This project qualifies for the city's energy-saving program, so you can get eight hundred dollars back. I've filled in the form for you. All you need to do is sign it when I come on Monday.
    questions:
      - stem: 'Look at the graphic. On which day should the listener work elsewhere?'
        correct: 'Wednesday'
        distractors:
          - 'Monday'
          - 'Tuesday'
          - 'Thursday'
        explanation: >-
          La machine bruyante sert à isoler les combles. Lundi est le jour de la signature.
        difficulty: 2
      - stem: 'What good news does the speaker give?'
        correct: 'A rebate is available.'
        distractors:
          - 'The work will finish early.'
          - 'Some windows are on sale.'
          - 'A permit is not needed.'
        explanation: >-
          Elle peut récupérer 800 $. Cette somme vient de la ville, pas d’une promotion.
        difficulty: 2
      - stem: 'What is the listener asked to do?'
        correct: 'Sign a document'
        distractors:
          - 'Empty the attic'
          - 'Reply to an e-mail'
          - 'Visit a city office'
        explanation: >-
          Il ne lui reste qu’à signer. Ray a déjà rempli le formulaire.
        difficulty: 1
