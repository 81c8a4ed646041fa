exam: TOEIC
part: '2'
collection: toeic-1
questions:
  - id: toeic-1-p2-01
    stem: Where do we keep the spare printer paper?
    correct: In the cabinet by the window.
    distractors:
      - About two hundred pages.
      - Yes, you can keep it.
      - I read it in the paper.
    explanation: >-
      **Where** appelle un lieu. La réponse sur le journal reprend **paper** dans un autre sens.
    difficulty: 1
  - id: toeic-1-p2-02
    stem: When does the hotel restaurant open?
    correct: Not until six thirty.
    distractors:
      - On the ground floor.
      - A table for two, please.
      - No, I left the window closed.
    explanation: >-
      **Not until** signifie « pas avant » et répond à **when**. Le rez-de-chaussée répondrait à **where**.
    difficulty: 1
  - id: toeic-1-p2-03
    stem: Who's leading the sales meeting today?
    correct: Ms. Ferreira is.
    distractors:
      - In the large conference room.
      - It's on sale today.
      - I've already read it.
    explanation: >-
      **Who** demande une personne. **On sale** (en promotion) ne fait que rappeler le son de **sales**.
    difficulty: 1
  - id: toeic-1-p2-04
    stem: Would you like a bag for your purchases?
    correct: No thanks, I brought my own.
    distractors:
      - I'll be back on Thursday.
      - She works in purchasing.
      - Yes, I liked it a lot.
    explanation: >-
      C’est une offre, refusée poliment. **I liked it** confond **would you like** (voulez-vous) et le verbe « aimer ».
    difficulty: 1
  - id: toeic-1-p2-05
    stem: How long is the flight to Lisbon?
    correct: Just under three hours.
    distractors:
      - About nine hundred euros.
      - From gate twelve.
      - Twice a week in the summer.
    explanation: >-
      **How long** porte sur la durée. **Twice a week** donnerait une fréquence (**how often**).
    difficulty: 1
  - id: toeic-1-p2-06
    stem: Why is the bank closed today?
    correct: It's a public holiday.
    distractors:
      - Yes, it's quite close.
      - A savings account.
      - Across from the post office.
    explanation: >-
      Le jour férié donne la cause, même sans **because**. **Close** (proche) imite **closed** (fermé).
    difficulty: 1
  - id: toeic-1-p2-07
    stem: Have you signed the lease yet?
    correct: My lawyer's still reading it.
    distractors:
      - At least three of them.
      - The sign is above the front door.
      - Yes, he has.
    explanation: >-
      Si l’avocat lit encore le bail, il n’est pas signé. **Yes, he has** ne convient pas à une question posée avec **you**.
    difficulty: 2
  - id: toeic-1-p2-08
    stem: Should we take a taxi or walk to the convention center?
    correct: It's only two blocks away.
    distractors:
      - Yes, I think we did.
      - Taxes are included in the price.
      - I work there too.
    explanation: >-
      Dire que c’est tout près revient à choisir la marche. **Taxes** ressemble à **taxi** sans répondre au choix.
    difficulty: 2
  - id: toeic-1-p2-09
    stem: The new catalog looks great, doesn't it?
    correct: Yes, the photos are excellent.
    distractors:
      - I'll help you look for it.
      - Log in first.
      - No, he doesn't.
    explanation: >-
      On approuve en citant les photos. **Look for** veut dire « chercher », alors que **look great** décrit l’aspect.
    difficulty: 1
  - id: toeic-1-p2-10
    stem: Could you cover my shift on Saturday?
    correct: What time does it start?
    distractors:
      - The cover is blue.
      - It was shipped last Saturday.
      - Thanks, it fits well.
    explanation: >-
      Demander l’horaire est une réaction naturelle avant d’accepter un remplacement. **Shipped** (expédié) ne fait qu’imiter **shift** (service).
    difficulty: 2
  - id: toeic-1-p2-11
    stem: Which apartment did the clients prefer?
    correct: The one with the balcony.
    distractors:
      - The marketing department.
      - Yes, they were referred to us.
      - For twelve months.
    explanation: >-
      **The one with…** désigne un appartement parmi plusieurs. **Department** n’est qu’un son voisin de **apartment**.
    difficulty: 1
  - id: toeic-1-p2-12
    stem: I can't get this scanner to work.
    correct: Is it plugged in?
    distractors:
      - I usually get to work by bus.
      - Three cans, please.
      - That's a relief.
    explanation: >-
      Face à une panne, on propose une vérification. **Get to work** au sens d’« aller au travail » est un piège de répétition.
    difficulty: 2
  - id: toeic-1-p2-13
    stem: How much does it cost to upgrade my seat?
    correct: Business class is full, I'm afraid.
    distractors:
      - Please have a seat.
      - Along the coast.
      - Yes, it was great.
    explanation: >-
      Le prix importe peu puisqu’il n’y a plus de place en classe affaires. **Have a seat** (asseyez-vous) répète seulement **seat**.
    difficulty: 3
  - id: toeic-1-p2-14
    stem: Didn't you order more envelopes?
    correct: They're arriving tomorrow.
    distractors:
      - In alphabetical order.
      - No, it's not that old.
      - We developed it ourselves.
    explanation: >-
      Leur arrivée demain confirme la commande. **In alphabetical order** emploie **order** au sens d’« ordre ».
    difficulty: 2
  - id: toeic-1-p2-15
    stem: What's the deadline for the travel article?
    correct: The editor just sent an e-mail about that.
    distractors:
      - I usually travel by train.
      - The line was very long.
      - About a thousand words.
    explanation: >-
      La réponse indique où trouver la date limite. Mille mots, c’est la longueur de l’article, pas l’échéance.
    difficulty: 3
  - id: toeic-1-p2-16
    stem: Why don't we try the new Thai place for lunch?
    correct: Sure, I'll get my coat.
    distractors:
      - Because it was too tight.
      - The product launch went well.
      - I placed it on your desk.
    explanation: >-
      **Why don’t we** introduit une suggestion, ici acceptée. **Because** la traite à tort comme une demande de cause.
    difficulty: 2
  - id: toeic-1-p2-17
    stem: Do you know who has the key to the storeroom?
    correct: Try asking Daniel.
    distractors:
      - The store opens at nine.
      - There's room for one more.
      - Yes, it's a key issue.
    explanation: >-
      La vraie question est **who** : on renvoie vers Daniel. **Key issue** signifie « question essentielle », sans rapport avec une clé.
    difficulty: 2
  - id: toeic-1-p2-18
    stem: Our guests will be here in ten minutes.
    correct: I'll make some coffee.
    distractors:
      - I guessed the same thing.
      - Who took the minutes last time?
      - No, I couldn't hear them.
    explanation: >-
      On réagit à l’arrivée des invités en se préparant. **Take the minutes** veut dire « rédiger le compte rendu ».
    difficulty: 2
  - id: toeic-1-p2-19
    stem: How did your presentation go?
    correct: It was postponed.
    distractors:
      - By subway.
      - Thanks for the lovely present.
      - To the head office.
    explanation: >-
      **How did it go** demande comment cela s’est passé : elle a été reportée. **By subway** prend **go** au sens de déplacement.
    difficulty: 2
  - id: toeic-1-p2-20
    stem: You've worked at the downtown branch, haven't you?
    correct: Yes, for two years.
    distractors:
      - No, it's not working.
      - We serve brunch on Sundays.
      - Please turn it down.
    explanation: >-
      La réponse confirme et précise la durée. **It’s not working** parle d’un appareil en panne.
    difficulty: 1
  - id: toeic-1-p2-21
    stem: Is the budget due this week or next?
    correct: I handed it in yesterday.
    distractors:
      - Yes, I do.
      - Right next to the elevator.
      - Around forty thousand dollars.
    explanation: >-
      Le choix ne se pose plus : le budget est déjà rendu. Le montant répondrait à **how much**.
    difficulty: 3
  - id: toeic-1-p2-22
    stem: Who's going to replace Mr. Adeyemi when he retires?
    correct: Interviews begin on Monday.
    distractors:
      - All four tires were replaced.
      - He's going to the coast.
      - At the end of June.
    explanation: >-
      Si les entretiens n’ont pas commencé, personne n’est encore choisi. La fin juin répond à **when**, qui n’est pas le mot interrogatif ici.
    difficulty: 3
  - id: toeic-1-p2-23
    stem: Shouldn't we put the winter coats on display?
    correct: It's still only August.
    distractors:
      - I saw that play last winter.
      - A second coat of paint.
      - No, they didn't.
    explanation: >-
      Rappeler qu’on est en août signifie qu’il est trop tôt. **Coat of paint** désigne une couche de peinture.
    difficulty: 3
  - id: toeic-1-p2-24
    stem: Would you mind checking these figures?
    correct: Not at all, leave them with me.
    distractors:
      - Checkout is at eleven.
      - No, they aren't mine.
      - I paid by check.
    explanation: >-
      Après **would you mind**, **not at all** exprime l’accord. **Mine** imite **mind** sans répondre à la demande.
    difficulty: 2
  - id: toeic-1-p2-25
    stem: I thought the lobby renovation would be finished by now.
    correct: The tiles were delivered late.
    distractors:
      - It's a new hobby of mine.
      - Yes, you can buy one at the front desk.
      - She taught it last year.
    explanation: >-
      La livraison tardive explique le retard constaté. **Buy** reprend le son de **by now** (à l’heure qu’il est).
    difficulty: 3
