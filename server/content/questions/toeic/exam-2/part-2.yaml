exam: TOEIC
part: '2'
collection: toeic-2
questions:
  - id: toeic-2-p2-01
    stem: Who should I give this application to?
    correct: The woman at the front desk.
    distractors:
      - I don't think that rule applies to us.
      - By Thursday afternoon.
      - Yes, you should.
    explanation: >-
      **Who** demande une personne. Jeudi après-midi répondrait à **when**.
    difficulty: 1
  - id: toeic-2-p2-02
    stem: Where can I exchange some money?
    correct: There's a bank around the corner.
    distractors:
      - I've changed my mind.
      - About three hundred dollars in small bills.
      - Not very many.
    explanation: >-
      On indique un lieu où changer de l’argent. **Change my mind** signifie « changer d’avis ».
    difficulty: 1
  - id: toeic-2-p2-03
    stem: When will the magazine's next issue come out?
    correct: In early September.
    distractors:
      - It's a serious issue.
      - Through the side door.
      - At most newsstands.
    explanation: >-
      **When** appelle une date. Les kiosques diraient où trouver le numéro, pas quand.
    difficulty: 1
  - id: toeic-2-p2-04
    stem: How many guests are coming to the banquet?
    correct: At least ninety.
    distractors:
      - In the main ballroom.
      - The bank closes at five.
      - Chicken or fish.
    explanation: >-
      **How many** demande un nombre. La salle de bal répond à **where**.
    difficulty: 1
  - id: toeic-2-p2-05
    stem: Can I try this jacket on?
    correct: Sure, the fitting rooms are over there.
    distractors:
      - I tried calling the manager twice this morning.
      - It's been on all day.
      - A packet of ten.
    explanation: >-
      Le vendeur accepte et montre les cabines. **Tried calling** reprend **try** sans l’idée d’essayer un vêtement.
    difficulty: 1
  - id: toeic-2-p2-06
    stem: Why did you move your desk?
    correct: The sun was in my eyes.
    distractors:
      - I haven't seen that movie.
      - Next to the copier.
      - Yes, I can help you lift it.
    explanation: >-
      Le soleil gênant est la raison du déplacement. **Next to the copier** dit où, pas pourquoi.
    difficulty: 2
  - id: toeic-2-p2-07
    stem: Do you want a window seat or an aisle seat?
    correct: Either is fine.
    distractors:
      - Yes, please open it.
      - I'll see it later.
      - It's a beautiful island.
    explanation: >-
      **Either** signifie que les deux conviennent. **Island** imite le son de **aisle** (couloir).
    difficulty: 1
  - id: toeic-2-p2-08
    stem: Has the mail arrived?
    correct: I put yours on your chair.
    distractors:
      - From the arrivals hall.
      - No, I drove here.
      - A book of stamps, please.
    explanation: >-
      Si le courrier est sur ta chaise, c’est qu’il est arrivé. **Arrivals hall** rappelle **arrived** mais évoque un aéroport.
    difficulty: 2
  - id: toeic-2-p2-09
    stem: This soup needs more salt, don't you think?
    correct: It tastes fine to me.
    distractors:
      - Thanks, it's a new suit.
      - They were all sold.
      - I need a few more days.
    explanation: >-
      On donne son avis sur le goût. **Suit** (costume) ressemble à **soup**.
    difficulty: 2
  - id: toeic-2-p2-10
    stem: How often are the rooms cleaned?
    correct: Every morning after breakfast.
    distractors:
      - With a vacuum cleaner.
      - For half an hour.
      - There are forty in all.
    explanation: >-
      **How often** porte sur la fréquence. Une demi-heure serait une durée.
    difficulty: 1
  - id: toeic-2-p2-11
    stem: Let's go over the contract before the client gets here.
    correct: Sure, I'll print it.
    distractors:
      - It's over the bridge.
      - I lost contact with him.
      - No, he didn't get one.
    explanation: >-
      On accepte de relire le contrat. **Go over** veut dire ici « examiner », pas « traverser ».
    difficulty: 2
  - id: toeic-2-p2-12
    stem: Whose turn is it to lock up tonight?
    correct: I did it yesterday.
    distractors:
      - Turn left at the light.
      - I'll look it up.
      - At ten o'clock.
    explanation: >-
      Avoir fermé hier sous-entend que c’est au tour d’un autre. **Look it up** (chercher) imite **lock up**.
    difficulty: 3
  - id: toeic-2-p2-13
    stem: Isn't the rent due today?
    correct: I paid it online last night.
    distractors:
      - Yes, I went there earlier today.
      - A two-bedroom apartment.
      - I don't have much to do.
    explanation: >-
      Le loyer est déjà réglé. **Went** et **do** ne sont que des échos de **rent** et **due**.
    difficulty: 2
  - id: toeic-2-p2-14
    stem: What did you think of the last candidate?
    correct: She has a lot of experience.
    distractors:
      - It lasted a little over an hour.
      - What date suits you best?
      - I think I can.
    explanation: >-
      **What did you think of** demande un avis sur la personne. **Lasted** (a duré) détourne le mot **last**.
    difficulty: 1
  - id: toeic-2-p2-15
    stem: Could you tell me how to get to the baggage claim?
    correct: Follow the signs downstairs.
    distractors:
      - Two bags and a stroller.
      - That's what he claims.
      - I got it as a gift.
    explanation: >-
      On demande un itinéraire. Le nombre de sacs reste dans le thème sans indiquer le chemin.
    difficulty: 2
  - id: toeic-2-p2-16
    stem: We're running low on shopping bags.
    correct: There's another box in the back.
    distractors:
      - I go running every morning.
      - At the new shopping mall on Route Nine.
      - Yes, it's a very low price.
    explanation: >-
      **Run low on** signifie « commencer à manquer de » : on signale une réserve. Il n’est pas question de course à pied.
    difficulty: 2
  - id: toeic-2-p2-17
    stem: Are you going to the trade fair in Hamburg?
    correct: It wasn't in the budget.
    distractors:
      - That seems fair to me.
      - Just a hamburger, please.
      - Yes, he's going to trade it in.
    explanation: >-
      L’absence de budget est un non indirect. **Fair** signifie « salon » dans la question, pas « équitable ».
    difficulty: 3
  - id: toeic-2-p2-18
    stem: Which credit cards do you accept?
    correct: Sorry, we only take cash.
    distractors:
      - Every day except Sunday.
      - She deserves the credit.
      - Yes, I accepted the job.
    explanation: >-
      Aucune carte n’est acceptée : seules les espèces le sont. On ne répond pas à **which** par **yes**.
    difficulty: 2
  - id: toeic-2-p2-19
    stem: The elevator's been repaired, hasn't it?
    correct: I just came up in it.
    distractors:
      - I prepared it myself.
      - On the ninth floor.
      - A new pair would be nice.
    explanation: >-
      Venir de le prendre prouve qu’il fonctionne. **Prepared** ressemble à **repaired** sans en avoir le sens.
    difficulty: 3
  - id: toeic-2-p2-20
    stem: Would you like me to book you a taxi?
    correct: Thanks, but the hotel has a shuttle.
    distractors:
      - I haven't finished that book.
      - You can pay the tax at the end of the year.
      - No, I didn't like him.
    explanation: >-
      L’offre est déclinée grâce à la navette. **Book** est ici le verbe « réserver », pas un livre.
    difficulty: 2
  - id: toeic-2-p2-21
    stem: When do you expect to hear from the buyers?
    correct: They made an offer an hour ago.
    distractors:
      - I can hear you perfectly.
      - They're from Toronto.
      - The inspector checked the whole house.
    explanation: >-
      Il n’y a plus à attendre : les acheteurs se sont manifestés. **Hear from** signifie « avoir des nouvelles de ».
    difficulty: 3
  - id: toeic-2-p2-22
    stem: Should I send the invoice now or wait until the job's finished?
    correct: What does the contract say?
    distractors:
      - Yes, I sent it to them.
      - His voice is very clear.
      - I applied for that job, too.
    explanation: >-
      On renvoie au contrat pour trancher. **Yes, I sent it** ne choisit aucune des deux possibilités.
    difficulty: 3
  - id: toeic-2-p2-23
    stem: Why hasn't the window display been changed?
    correct: We've been busy with customers all day.
    distractors:
      - You can keep the change.
      - Because it's playing at the theater downtown.
      - Yes, it has a nice view.
    explanation: >-
      L’affluence explique le retard. Méfie-toi de **because** : la suite parle d’un spectacle.
    difficulty: 2
  - id: toeic-2-p2-24
    stem: I'm not sure this cover design will appeal to teenagers.
    correct: We could show it to a few of them.
    distractors:
      - Please peel the potatoes.
      - The damage is covered by our insurance.
      - He resigned in May.
    explanation: >-
      Face au doute, on propose de tester la couverture. **Covered** reprend **cover** au sens de l’assurance.
    difficulty: 3
  - id: toeic-2-p2-25
    stem: Don't we need a permit to put tables on the sidewalk?
    correct: Carla's at city hall right now.
    distractors:
      - I'd rather walk, thanks.
      - The timetable's on the wall.
      - It comes with a side salad.
    explanation: >-
      Carla est à la mairie, sous-entendu pour obtenir le permis. **Timetable** (horaire) n’est qu’un écho de **tables**.
    difficulty: 3
