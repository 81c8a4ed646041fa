exam: TOEIC
part: '2'
templates:
  - id: p2-who-person
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - Who's leading the safety workshop? | Someone from head office. | The shop closes at six.
          - Who approved this purchase order? | Ms. Patel did. | In alphabetical order.
          - Who's going to train the new cashiers? | I've been asked to. | The train was on time.
          - Who left these boxes in the hallway? | The courier, I think. | Turn left at the corner.
          - Who should I call about the broken heater? | Try the building manager. | A fairly short call.
          - Who designed the company's new logo? | A freelance artist. | Please sign at the bottom.
          - Who's presenting the sales figures? | It's Carla's turn. | What a lovely present!
          - Who booked the conference room? | The legal team has it. | I enjoyed that book.
      unrelated: { values: ['Yes, it certainly is.', 'About twenty dollars.', 'For three more weeks.', 'No, not very often.'] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: Avec **who**, on attend une personne ou un service, comme dans « {{exchange.reply}} » Le piège « {{exchange.trap}} » reprend un mot ou un son de la question sans désigner personne.
        difficulty: 1
  - id: p2-whose-owner
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - Whose jacket is on this chair? | It looks like Omar's. | She'll chair the meeting.
          - Whose turn is it to order supplies? | Mine, I believe. | Turn it off, please.
          - Whose car is parked by the gate? | It belongs to a client. | A walk in the park.
          - Whose signature do I need on this form? | Your supervisor's. | We formed two groups.
          - Whose proposal did the board choose? | The one Lena wrote. | I was a little bored.
          - Whose phone keeps ringing? | Sorry, that's mine. | A gold ring, please.
          - Whose glasses are these? | Mr. Ito was looking for his. | A glass of water, thanks.
          - Whose idea was the new slogan? | An intern came up with it. | The traffic is slow again.
      unrelated: { values: ['Twice a month.', "Yes, I'd be glad to.", 'By express mail.', 'Not until next April.'] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: Le mot **whose** demande « à qui ? » ou « de qui ? », et « {{exchange.reply}} » l’indique. « {{exchange.trap}} » ne fait que rappeler un mot ou un son de la question.
  - id: p2-when-future
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - When will the new branch open? | Early next spring. | Leave the window open.
          - When is the budget report due? | By the end of the week. | Yes, I do.
          - When does your lease expire? | Not until December. | At least a dozen.
          - When will the parts be shipped? | As soon as we're paid. | It's a large cruise ship.
          - When are you moving to Dublin? | In about three weeks. | I liked that movie.
          - When can I pick up my suit? | Any time after four. | A hotel suite with a view.
          - When will the interviews start? | Right after lunch. | The view is wonderful.
          - When is the next fire drill? | Sometime in March. | It's an electric drill.
      unrelated: { values: ['Because it was too small.', "No, I haven't.", 'It belongs to Mr. Silva.', 'The blue one, please.'] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: Avec **when**, cherche un moment, ici à venir, comme « {{exchange.reply}} » Le piège « {{exchange.trap}} » joue sur un mot ou un son entendu et ne donne aucune date.
        difficulty: 1
  - id: p2-when-past
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - When did you join the firm? | Almost six years ago. | The mattress is too firm.
          - When was the elevator last inspected? | Back in January. | Take the last one on the right.
          - When did the package arrive? | While you were at lunch. | I'll pack my bags.
          - When was this building renovated? | Just before we moved in. | It's a very tall building.
          - When did you send the invoice? | First thing this morning. | She has a nice voice.
          - When did Ms. Romero retire? | At the end of last year. | I need a new tire.
          - When were the prices changed? | A couple of days ago. | Keep the change.
          - When did you hear about the merger? | During Monday's meeting. | You can sit here.
      unrelated: { values: ['Yes, please do.', "It's ten dollars each.", 'Milk and sugar, please.', "No, it won't be."] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: La question en **when** est au passé, et « {{exchange.reply}} » situe bien l’événement. « {{exchange.trap}} » répète un mot ou un son sans dire quand.
        difficulty: 1
  - id: p2-where-location
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - Where do we keep the spare toner? | In the hall closet. | I have no spare time.
          - Where's the nearest bank? | Across from the station. | The page is blank.
          - Where should I leave these files? | On my desk is fine. | I leave at five.
          - Where can I charge my phone? | There's an outlet by the sofa. | She's in charge of sales.
          - Where is the awards dinner being held? | At the Regency Hotel. | She won two awards.
          - Where did you put the projector? | Back on the top shelf. | The project went well.
          - Where do I sign the contract? | At the bottom of page two. | The sign is being repainted.
          - Where does the airport shuttle stop? | Just outside the lobby. | The rain has stopped.
      unrelated: { values: ['Yes, I think so.', 'For about an hour.', 'Because I was busy.', 'No, thank you.'] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: Avec **where**, on attend un lieu, comme dans « {{exchange.reply}} » Le piège « {{exchange.trap}} » reprend un mot ou un son de la question sans dire où.
        difficulty: 1
  - id: p2-where-source
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - Where did you get that briefcase? | It was a gift. | I'll keep it brief.
          - Where can I find the train schedule? | Try their website. | We're behind schedule.
          - Where did you hear about this position? | A friend told me. | Position it a bit higher.
          - Where do these figures come from? | Last month's survey. | I can't come tonight.
          - Where can I get a parking permit? | Ask Diane in security. | Smoking isn't permitted.
          - Where did you learn to speak Korean? | I grew up in Seoul. | The speakers are too loud.
          - Where do you buy your coffee beans? | We import them directly. | I've been fine, thanks.
          - Where can I get a copy of the agenda? | I'll e-mail it to you. | I take my coffee black.
      unrelated: { values: ['Yes, it does.', 'About two meters long.', "No, they weren't.", 'Until half past nine.'] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: Ici, **where** demande une provenance, que « {{exchange.reply}} » fournit sans forcément commencer par une préposition de lieu. « {{exchange.trap}} » n’est qu’un écho d’un mot de la question.
  - id: p2-why-cause
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - Why is the cafeteria closed? | They're replacing the ovens. | It's quite close to here.
          - Why was the flight delayed? | There was ice on the runway. | An aisle seat on that flight.
          - Why did you return the monitor? | The screen was cracked. | A return ticket, please.
          - Why is Paul working from home? | His car broke down. | Yes, it works well.
          - Why have our sales dropped? | A competitor cut its prices. | Drop it in the mailbox.
          - Why are the lights still on? | The cleaners haven't finished. | It's very light to carry.
          - Why did the client cancel the order? | She found a cheaper supplier. | I'll order the soup.
          - Why is the road blocked? | There's a parade today. | It's three blocks away.
      unrelated: { values: ["Yes, that's the one.", 'Every fifteen minutes.', 'In the second drawer.', "No, I don't mind at all."] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: La réponse à **why** se passe souvent de « because », et « {{exchange.reply}} » donne bien la cause. « {{exchange.trap}} » reprend un mot sans rien expliquer.
  - id: p2-why-purpose
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - Why are you going to Singapore? | To meet a distributor. | She's a wonderful singer.
          - Why did Mr. Klein call? | To confirm his reservation. | It's called the Atrium.
          - Why do you need the ladder? | To change a light bulb. | The letter was two pages.
          - Why are you leaving so early? | For a dental appointment. | The leaves are turning red.
          - Why did you move the desks? | So we'd have more space. | It was a moving speech.
          - Why are we collecting these receipts? | For next month's audit. | A stamp collection.
          - Why is the photographer here? | To take staff portraits. | The graph is on page two.
          - Why did you save those boxes? | So that we can reuse them. | A savings account.
      unrelated: { values: ['Yes, I already have.', 'About forty kilos.', "No, it isn't mine.", 'The one on the left.'] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: Un but introduit par **to**, **for** ou **so** répond à « why », comme « {{exchange.reply}} » Le piège « {{exchange.trap}} » imite seulement un mot de la question.
  - id: p2-what-time
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - What time does the pharmacy close? | At nine on weekdays. | I bought some new clothes.
          - What time is your flight? | Seven in the morning. | Up two flights of stairs.
          - What time should we meet? | Let's say half past two. | I don't eat meat.
          - What time does the play begin? | The curtain rises at eight. | I play the piano.
          - What time is checkout? | Eleven at the latest. | I paid by check.
          - What time do you expect the guests? | Around noon. | That was a good guess.
          - What time does the last bus leave? | Just before midnight. | He's on sick leave.
          - What time did the store call? | A little after ten. | Store it somewhere dry.
      unrelated: { values: ['Yes, very much.', 'Made of leather.', 'My assistant wrote it.', 'Fifty dollars each.'] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: Avec **what time**, il faut une heure, et seule « {{exchange.reply}} » en donne une. « {{exchange.trap}} » joue sur un mot ou un son de la question.
        difficulty: 1
  - id: p2-what-detail
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - What's the topic of today's seminar? | Managing remote teams. | A tropical climate.
          - What kind of car did you rent? | A small hybrid. | That's very kind of you.
          - What should I bring to the interview? | A list of references. | Yes, I brought it back.
          - What color are we painting the lobby? | A pale shade of green. | The painting was sold.
          - What's included in the room rate? | Breakfast and parking. | There's no more room.
          - What does your company make? | Medical instruments. | I enjoyed your company.
          - What size shirt do you wear? | Usually a medium. | I don't know where it went.
          - What's the soup of the day? | Tomato with basil. | Have a nice day.
      unrelated: { values: ["No, I didn't.", 'Since last Tuesday.', 'Because of the traffic.', 'Down the hall.'] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: Après **what**, la suite de la question précise l’information voulue, que donne « {{exchange.reply}} » Le piège « {{exchange.trap}} » en reprend un mot ou un son, hors sujet.
        difficulty: 1
  - id: p2-what-opinion
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - What did you think of the keynote speech? | It was really inspiring. | I've lost my key.
          - What do you think of the new software? | It's much easier to use. | I'll wear something soft.
          - What's your opinion of the last candidate? | She seems well qualified. | It lasts two hours.
          - What's the new manager like? | He's very approachable. | Yes, I'd like one.
          - What did you think of the hotel? | The rooms were a bit noisy. | I won't tell anyone.
          - What do you think of this cover design? | The title is too small. | I'll cover your shift.
          - What was the trade fair like? | Busier than last year. | The bus fare is two dollars.
          - What did the client say about our plan? | She was quite impressed. | The plane has landed.
      unrelated: { values: ['At a quarter past six.', 'Yes, go right ahead.', 'Take the second exit.', 'By credit card, please.'] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: La question demande un **avis**, et « {{exchange.reply}} » porte un jugement. « {{exchange.trap}} » reprend un mot ou un son sans rien évaluer.
  - id: p2-which-one
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - Which printer is out of paper? | The one by the window. | I read it in the paper.
          - Which suitcase is yours? | The gray one with wheels. | That suits me fine.
          - Which bus goes to the museum? | Number fourteen does. | The music was too loud.
          - Which applicant did you hire? | The one from Montreal. | A little higher, please.
          - Which floor is accounting on? | The fifth, I believe. | Two bags of flour.
          - Which tie should I wear? | I like the striped one. | The game ended in a tie.
          - Which caterer are we using? | The same one as last year. | I'm used to it now.
          - Which key opens the storeroom? | The small silver one. | The store is having a sale.
      unrelated: { values: ['Yes, they did.', 'For nearly two hours.', 'No, not at the moment.', 'Because it was raining.'] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: Avec **which**, il faut désigner un élément parmi d’autres, comme le fait « {{exchange.reply}} » Le piège « {{exchange.trap}} » ne garde de la question qu’un mot ou un son.
        difficulty: 1
  - id: p2-how-long
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - How long will the repairs take? | Two days at most. | I'll take a pair.
          - How long have you worked here? | Since I left college. | It's three meters long.
          - How long is the flight to Lima? | Just under five hours. | The light is too dim.
          - How long does the battery last? | A full working day. | My last name is Young.
          - How long will you be staying with us? | Until Sunday morning. | Come along with us.
          - How long is the warranty good for? | Eighteen months. | It tastes very good.
          - How long have you been waiting? | Only a few minutes. | The weight is on the label.
          - How long can I park here? | Up to an hour. | The park has a lake.
      unrelated: { values: ['Yes, I suppose so.', 'Next to the elevator.', 'Ms. Dubois wrote it.', 'With a credit card.'] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: Ici, **how long** demande une durée, que donne « {{exchange.reply}} » Le piège « {{exchange.trap}} » répète un mot ou un son sans parler de temps.
        difficulty: 1
  - id: p2-how-often
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - How often do you travel for work? | Once or twice a month. | The radio doesn't work.
          - How often are the filters changed? | Every six weeks. | I don't have any change.
          - How often does the ferry run? | On the hour, all day. | I bought running shoes.
          - How often should I water these plants? | Whenever the soil is dry. | The plant employs ninety people.
          - How often does the board meet? | Four times a year. | Nice to meet you, too.
          - How often do you back up your files? | Every evening. | My back feels better.
          - How often is the newsletter published? | It comes out weekly. | A letter from the bank.
          - How often do you use the company gym? | Hardly ever, I'm afraid. | Jim is my colleague.
      unrelated: { values: ['Yes, that sounds right.', 'It costs twelve euros.', 'Behind the post office.', "No, she's my manager."] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: Avec **how often**, on attend une fréquence, comme « {{exchange.reply}} » Le piège « {{exchange.trap}} » reprend un mot ou un son dans un autre sens.
        difficulty: 1
  - id: p2-how-many
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - How many people signed up for the course? | Around thirty so far. | Of course you can.
          - How many copies do you need? | A dozen should be enough. | The coffee's ready.
          - How many rooms did you reserve? | One for each of us. | He's rather reserved.
          - How many stores does the chain have? | Over fifty nationwide. | A silver chain.
          - How many chairs should I set out? | As many as will fit. | The sun sets early.
          - How many bags are you checking? | Just this one. | A checking account.
          - How many applications did we receive? | More than we expected. | Here's your receipt.
          - How many vacation days do you have left? | Only three. | It's on your left.
      unrelated: { values: ['Yes, he is.', 'Because it was late.', 'Very well, thank you.', 'By taxi, probably.'] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: Avec **how many**, il faut une quantité, même approximative, comme « {{exchange.reply}} » Le piège « {{exchange.trap}} » n’est qu’un écho d’un mot de la question.
        difficulty: 1
  - id: p2-how-much
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - How much is the monthly rent? | Nine hundred, with heating. | I rented a bicycle.
          - How much does overnight shipping cost? | It's free for members. | The ship sails along the coast.
          - How much do you charge for alterations? | It depends on the garment. | The battery is charging.
          - How much was the taxi fare? | Just under twenty dollars. | The job fair was crowded.
          - How much is left in our budget? | Barely a thousand euros. | She left at noon.
          - How much are the concert tickets? | Forty dollars apiece. | I got a parking ticket.
          - How much should I tip the driver? | Ten percent is usual. | Thanks for the useful tip.
          - How much did we raise for the charity? | Twice as much as last year. | Please raise your hand.
      unrelated: { values: ["No, I'm not.", 'On the top shelf.', 'Yes, every morning.', 'He went to the airport.'] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: Avec **how much**, on s’informe d’un montant, et « {{exchange.reply}} » y répond. « {{exchange.trap}} » reprend un mot de la question sans parler de somme.
  - id: p2-how-method
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - How do I turn on the projector? | Press the green button. | It's your turn next.
          - How do you get to the office? | I usually cycle. | I got it as a gift.
          - How can I reset my password? | Click the link in the e-mail. | I passed the exam.
          - How would you like to pay? | I'll use my debit card. | Yes, I like it a lot.
          - How do I apply for the position? | Fill out the form online. | An apple pie, please.
          - How should we ship these samples? | Air freight would be best. | It was a simple question.
          - How can I reach Mr. Novak? | Try his mobile number. | The beach was lovely.
          - How did you fix the copier? | I just restarted it. | It's a fixed price.
      unrelated: { values: ["No, it wasn't.", 'Three years ago.', "She's our new accountant.", 'About sixty pages long.'] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: Ici, **how** demande un moyen, qu’indique « {{exchange.reply}} » Le piège « {{exchange.trap}} » imite un mot de la question sans dire comment faire.
  - id: p2-how-evaluation
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - How was your trip to Osaka? | Tiring, but productive. | Careful not to trip.
          - How did the presentation go? | Better than I'd hoped. | Let's go together.
          - How's the new assistant doing? | She's learning very fast. | No, I don't need assistance.
          - How do you like your new apartment? | It's wonderfully quiet. | In the sales department.
          - How is the renovation coming along? | We're nearly finished. | Sure, I'll come along.
          - How was the food at the banquet? | Absolutely delicious. | The bank is closed.
          - How did the product launch turn out? | It was a huge success. | Lunch is at one.
          - How's business this season? | A little slow, actually. | Here's my business card.
      unrelated: { values: ['Yes, you may.', 'In the filing cabinet.', 'Gate twenty-two.', "It's Mr. Farouk's."] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: Ici, **how** demande une appréciation, comme « {{exchange.reply}} » Le piège « {{exchange.trap}} » reprend un mot ou un son sans donner d’avis.
