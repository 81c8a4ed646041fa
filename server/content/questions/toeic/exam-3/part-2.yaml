exam: TOEIC
part: '2'
collection: toeic-3
questions:
  - id: toeic-3-p2-01
    stem: What time does the last train leave?
    correct: At eleven fifteen.
    distractors:
      - From the second platform.
      - The training was useful.
      - I left it at home.
    explanation: >-
      **What time** demande une heure. Le quai répondrait à **where**.
    difficulty: 1
  - id: toeic-3-p2-02
    stem: Who designed the new menu?
    correct: A friend of the owner.
    distractors:
      - Sign at the bottom, please.
      - I'll have the salmon.
      - Last Wednesday.
    explanation: >-
      **Who** appelle une personne. **Sign** n’est qu’un écho de **designed**.
    difficulty: 1
  - id: toeic-3-p2-03
    stem: Where is the company picnic being held?
    correct: At Riverside Park.
    distractors:
      - Could you hold this for me?
      - On the first Saturday in July.
      - Pick any one you like.
    explanation: >-
      **Be held** signifie « avoir lieu » et **where** demande l’endroit. La date répondrait à **when**.
    difficulty: 1
  - id: toeic-3-p2-04
    stem: Do you have this shirt in a larger size?
    correct: Let me check in the stockroom.
    distractors:
      - It was a big surprise.
      - Yes, it's too short a trip.
      - I wore it yesterday.
    explanation: >-
      Le vendeur va vérifier en réserve. **Surprise** rime avec **size** sans répondre.
    difficulty: 1
  - id: toeic-3-p2-05
    stem: Why are you leaving so early?
    correct: I have a dentist's appointment.
    distractors:
      - I've been living here for years.
      - At about three o'clock.
      - Yes, nearly all of them.
    explanation: >-
      Le rendez-vous donne la raison du départ. **Living** (habiter) se confond à l’oreille avec **leaving** (partir).
    difficulty: 1
  - id: toeic-3-p2-06
    stem: How do I connect to the hotel's Internet?
    correct: The password's on your key card.
    distractors:
      - It's a connecting flight to Rome.
      - Very well, thank you.
      - For three nights.
    explanation: >-
      On indique où trouver le mot de passe. **Connecting flight** désigne une correspondance.
    difficulty: 1
  - id: toeic-3-p2-07
    stem: Would you rather meet in person or by video?
    correct: I'll come to your office.
    distractors:
      - Yes, we met last year.
      - She's a very nice person.
      - The meat was a little overcooked.
    explanation: >-
      Venir au bureau, c’est choisir la rencontre en personne. **Meat** (viande) se prononce comme **meet**.
    difficulty: 2
  - id: toeic-3-p2-08
    stem: You remembered to water the plants, didn't you?
    correct: Yes, first thing this morning.
    distractors:
      - A glass of water, please.
      - The plant employs two hundred people.
      - I'm not a member.
    explanation: >-
      La réponse confirme que c’est fait. **Plant** signifie « usine » dans le piège sur les deux cents salariés.
    difficulty: 2
  - id: toeic-3-p2-09
    stem: When is the deposit due?
    correct: As soon as you sign.
    distractors:
      - Ten percent of the price.
      - Due to the bad weather.
      - Into our business account.
    explanation: >-
      **When… due** demande l’échéance. Les dix pour cent donnent le montant.
    difficulty: 2
  - id: toeic-3-p2-10
    stem: Can you recommend a good accountant?
    correct: I do my own taxes.
    distractors:
      - I counted them twice.
      - Thanks for the recommendation.
      - Yes, the account is closed.
    explanation: >-
      Faire soi-même sa déclaration sous-entend qu’on n’en connaît pas. Le remerciement viendrait de celui qui pose la question.
    difficulty: 3
  - id: toeic-3-p2-11
    stem: The lobby's very crowded this morning.
    correct: A tour group just arrived.
    distractors:
      - Yes, it's supposed to be cloudy.
      - No, tomorrow morning.
      - I'm very proud of it.
    explanation: >-
      L’arrivée d’un groupe explique l’affluence. **Cloudy** (nuageux) ressemble à **crowded** (bondé).
    difficulty: 2
  - id: toeic-3-p2-12
    stem: Which of these photos should go on the front page?
    correct: I like the one of the bridge.
    distractors:
      - Yes, I think we should go.
      - He's at the front door.
      - It's about forty pages long.
    explanation: >-
      **The one of…** choisit une photo. Une question en **which** n’admet pas **yes**.
    difficulty: 1
  - id: toeic-3-p2-13
    stem: Haven't the new uniforms been delivered?
    correct: They're in the break room.
    distractors:
      - Please fill out this form.
      - He delivered a fine speech.
      - No, I never knew that.
    explanation: >-
      S’ils sont dans la salle de pause, ils ont été livrés. **Deliver a speech** signifie « prononcer un discours ».
    difficulty: 2
  - id: toeic-3-p2-14
    stem: How about offering a discount to students?
    correct: That might bring in more business.
    distractors:
      - About twenty of them.
      - I studied economics.
      - They turned down my offer.
    explanation: >-
      **How about** introduit une suggestion, que l’on approuve. **About twenty** répondrait à **how many**.
    difficulty: 2
  - id: toeic-3-p2-15
    stem: Is this seat taken?
    correct: My colleague's coming right back.
    distractors:
      - It takes about an hour and a half.
      - I've already seen it.
      - Take two after each meal.
    explanation: >-
      Le collègue qui revient occupe la place : c’est un oui indirect. **It takes** exprime une durée.
    difficulty: 3
  - id: toeic-3-p2-16
    stem: Who's in charge of ordering office supplies?
    correct: What do you need?
    distractors:
      - There's no extra charge.
      - In numerical order.
      - It was a surprise to me too.
    explanation: >-
      En demandant ce qu’il te faut, la personne se présente comme l’interlocutrice. **Charge** signifie « frais » dans le piège.
    difficulty: 3
  - id: toeic-3-p2-17
    stem: How much did the house on Cedar Street sell for?
    correct: It's still on the market.
    distractors:
      - For a family with children.
      - Three bedrooms and a garage.
      - Here's my cell number.
    explanation: >-
      **Still on the market** : elle n’est pas vendue. Le nombre de chambres ne donne pas de prix.
    difficulty: 3
  - id: toeic-3-p2-18
    stem: Please don't forget to turn off the projector.
    correct: Mr. Silva's using it next.
    distractors:
      - The project's nearly finished.
      - I'm off on Fridays.
      - No, I didn't get any.
    explanation: >-
      On explique pourquoi le laisser allumé. **Project** ressemble à **projector** sans désigner l’appareil.
    difficulty: 3
  - id: toeic-3-p2-19
    stem: Do you know why the flight's been delayed?
    correct: They haven't said.
    distractors:
      - For about two hours.
      - No, it's quite light.
      - Yes, I know him well.
    explanation: >-
      Aucune raison n’a été communiquée. Deux heures serait la durée du retard, pas sa cause.
    difficulty: 2
  - id: toeic-3-p2-20
    stem: Are you paying together or separately?
    correct: Put it all on one bill.
    distractors:
      - Yes, we're staying here.
      - We get together every month.
      - The pay is quite good.
    explanation: >-
      Une seule addition veut dire qu’on paie ensemble. **Get together** signifie « se retrouver ».
    difficulty: 2
  - id: toeic-3-p2-21
    stem: That was the best workshop I've attended all year.
    correct: I learned a lot, too.
    distractors:
      - The shop's closed for the holiday.
      - I intend to work late.
      - Ask the parking attendant.
    explanation: >-
      On partage l’avis positif. **Attendant** (gardien) reprend seulement le son de **attended**.
    difficulty: 1
  - id: toeic-3-p2-22
    stem: Weren't you supposed to be on vacation this week?
    correct: I had to change my plans.
    distractors:
      - I suppose he is.
      - There are no vacancies left.
      - Have a wonderful time.
    explanation: >-
      Un changement de programme explique sa présence. **Vacancies** désigne des chambres ou des postes libres.
    difficulty: 2
  - id: toeic-3-p2-23
    stem: Where should I put these boxes of brochures?
    correct: Oh, I thought we'd canceled that order.
    distractors:
      - They were printed in color.
      - I put in a lot of hours.
      - Yes, if you don't mind.
    explanation: >-
      La surprise devant une livraison inattendue est une réaction naturelle. L’impression en couleur ne dit pas où les poser.
    difficulty: 3
  - id: toeic-3-p2-24
    stem: Could you translate this e-mail from our Madrid office?
    correct: Elena grew up in Spain.
    distractors:
      - No, it wasn't late.
      - I transferred the money on Monday.
      - It's a two-hour flight.
    explanation: >-
      On renvoie vers une collègue qui parle espagnol. **Transferred** ressemble à **translate** sans en avoir le sens.
    difficulty: 3
  - id: toeic-3-p2-25
    stem: Shouldn't we hire more cashiers for the holidays?
    correct: The ad goes up tomorrow.
    distractors:
      - A little higher on the left.
      - I don't carry much cash.
      - We went to the mountains.
    explanation: >-
      L’annonce prête à paraître montre que le recrutement est prévu. **Higher** se prononce comme **hire**.
    difficulty: 3
