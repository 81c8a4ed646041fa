exam: TOEIC
part: '7'
templates:
  - id: p7-store-closure-notice
    variantCount: 20
    parameters:
      reason:
        columns: [said, option]
        rows:
          - we need to count every item on our shelves | Inventory is being taken.
          - workers will be laying new tiles in all the aisles | Flooring is being replaced.
          - our whole team will be away on a first-aid course | Employees are being trained.
          - electricians will be rewiring the building | Electrical work is being done.
          - a studio will be shooting scenes for a movie here | A film is being made.
      gift:
        columns: [said, option]
        rows:
          - be offered coffee and a pastry | Free refreshments
          - pay a fifth less than the marked prices | A discount
          - be handed a ticket for a drawing to win a drill | A chance to win a prize
          - take home a young tomato or basil seedling | A plant
          - be given a sturdy canvas tote | A shopping bag
    passage: |
      **Notice to customers of Dunmore Hardware**

      Our Canal Street store will be closed from Monday, February 6, through Wednesday, February 8, because {{reason.said}}. We chose these dates because early February is normally our quietest time of the year, and we hope to cause as little trouble as possible. We will open again on Thursday, February 9, at the usual time of 7:30 A.M.

      While we are closed, our Web site will continue to take orders, and our Hillcrest store, ten minutes away by car, will stay open until 8:00 P.M. Any tools that are due to be returned to our rental counter during the closure may be kept until Thursday at no extra cost.

      To thank you for your patience, everyone who visits us on the day we reopen will {{gift.said}}. We look forward to seeing you then.

      The Management
    questions:
      - stem: Why will the store be closed?
        correct: '{{reason.option}}'
        distractors:
          - Its tools are being rented out.
        distractorsFrom: reason.option
        explanation: Le texte dit **« {{reason.said}} »**, ce que « {{reason.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What will customers receive on February 9?
        correct: '{{gift.option}}'
        distractors:
          - A car rental
        distractorsFrom: gift.option
        explanation: Le texte dit **« {{gift.said}} »**, ce que « {{gift.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
  - id: p7-meeting-text-chain
    variantCount: 20
    parameters:
      delay:
        columns: [said, option]
        rows:
          - my train has been stopped outside the station for ages | Her rail service is delayed.
          - my engine won't start and I'm waiting for a mechanic | Her car has broken down.
          - I'm still waiting for the plumber to finish in my kitchen | A home repair is in progress.
          - my dentist is running far behind schedule | A medical visit is taking extra time.
          - I left my laptop at home and have to go back for it | She forgot some equipment.
      favor:
        columns: [said, option]
        rows:
          - run off six copies of the proposal | He will print some documents.
          - get the projector working in Room B | He will set up a device.
          - ask the café to send up tea and muffins | He will order refreshments.
          - wait in the lobby and welcome them when they come | He will greet some visitors.
          - bring the fabric swatches up from the basement | He will fetch some samples.
    passage: |
      **Mina Park (9:12 A.M.)**
      Leo, are you at the office yet? I'm supposed to meet the people from Garnet Textiles at ten, but {{delay.said}}.

      **Leo Brandt (9:14 A.M.)**
      I just got in. That's bad luck. How late do you think you'll be?

      **Mina Park (9:15 A.M.)**
      I should be there by 10:15. I've already called them, and they don't mind starting a little later. But I won't have any time to get ready. Could you {{favor.said}}?

      **Leo Brandt (9:17 A.M.)**
      Consider it done. I have nothing scheduled until eleven. Do you want me to sit in on the meeting as well?

      **Mina Park (9:18 A.M.)**
      Thanks, but there's no need. It's only a routine review, and I know their account well. I owe you a lunch!

      **Leo Brandt (9:19 A.M.)**
      I'll remember that. See you soon.
    questions:
      - stem: Why will Ms. Park be late?
        correct: '{{delay.option}}'
        distractors:
          - A lunch has run long.
        distractorsFrom: delay.option
        explanation: Le texte dit **« {{delay.said}} »**, ce que « {{delay.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: At 9:17 A.M., what does Mr. Brandt mean when he writes, "Consider it done"?
        correct: '{{favor.option}}'
        distractors:
          - He has already finished a meeting.
        distractorsFrom: favor.option
        explanation: '**Consider it done** (« c’est comme si c’était fait ») accepte la demande qui précède : **« {{favor.said}} »**. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.'
  - id: p7-dental-reminder
    variantCount: 20
    parameters:
      change:
        columns: [said, option]
        rows:
          - we now see patients until nine in the evening | Its hours have been extended.
          - a third dentist has joined our practice | Its staff has grown.
          - our waiting room has fresh paint and new sofas | Its interior has been redecorated.
          - patients can now leave their cars behind the building | It has added a parking area.
          - we have replaced our X-ray machine with a faster one | It has upgraded some equipment.
      request:
        columns: [said, option]
        rows:
          - answer the health questions on our Web site | Complete an online form
          - settle the $35 still owed from your last visit | Pay an outstanding balance
          - write down the names of any pills that you take | List his medications
          - e-mail us a photo of your health plan card | Send proof of insurance
          - check that the phone number we have for you is right | Verify his contact details
    passage: |
      **To:** Farid Nasser
      **From:** Elmwood Dental Clinic
      **Subject:** Your visit on May 14

      Dear Mr. Nasser,

      This is a reminder that you have an appointment with Dr. Keller on Tuesday, May 14, at 3:20 P.M. The visit should take about forty minutes. If you are unable to come, please tell us at least one day ahead so that we can offer the time to another patient.

      You may notice that something is different since your last visit: {{change.said}}. We hope that you will find this an improvement, and we would be glad to hear what you think.

      One more thing: before you come, please {{request.said}}. This will save time at the reception desk and help us to keep to our schedule.

      Thank you for choosing our clinic. We look forward to seeing you next week.

      Sofia Marin, Receptionist
    questions:
      - stem: What has changed at the clinic?
        correct: '{{change.option}}'
        distractors:
          - Its receptionist has left.
        distractorsFrom: change.option
        explanation: Le texte dit **« {{change.said}} »**, ce que « {{change.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What is Mr. Nasser asked to do?
        correct: '{{request.option}}'
        distractors:
          - Call another patient
        distractorsFrom: request.option
        explanation: Le texte dit **« {{request.said}} »**, ce que « {{request.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
  - id: p7-used-equipment-ad
    variantCount: 20
    parameters:
      reason:
        columns: [said, option]
        rows:
          - I am giving up work for good at the age of sixty-six | The owner is retiring.
          - we now have too many customers for a machine of this size | A larger model is needed.
          - my family and I are going to live in New Zealand | The owner is moving abroad.
          - I am turning the café into a flower shop | The business is changing its activity.
          - it is too wide for our newly built counter | It does not fit in a space.
      flaw:
        columns: [said, option]
        rows:
          - there is a long scratch on the left panel | Its surface is marked.
          - it is rather louder than newer models | It is noisy.
          - it needs half an hour to warm up | It is slow to heat.
          - the maker's guarantee ran out last year | Its warranty has expired.
          - it uses a lot of electricity | It is not energy efficient.
    passage: |
      **For sale: professional espresso machine, $1,800**

      I am selling the two-group Velluto espresso machine that I have used in my café for the past three years. It has been serviced every six months and makes excellent coffee. The only reason I am parting with it is that {{reason.said}}. A new one would cost you more than $5,000.

      The price includes a water filter, two steel milk jugs, and the original instruction manual. The machine is in perfect working order, although you should know that {{flaw.said}}. I have taken this into account in setting the price, so please do not send lower offers.

      You are welcome to come and try it any weekday after 4:00 P.M. The buyer must arrange transportation; it weighs about fifty kilos, so bring a friend. Call Dario at 555-0177.
    questions:
      - stem: Why is the machine being sold?
        correct: '{{reason.option}}'
        distractors:
          - It needs to be serviced.
        distractorsFrom: reason.option
        explanation: Le texte dit **« {{reason.said}} »**, ce que « {{reason.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What problem with the machine is mentioned?
        correct: '{{flaw.option}}'
        distractors:
          - Its manual is missing.
        distractorsFrom: flaw.option
        explanation: Le texte dit **« {{flaw.said}} »**, ce que « {{flaw.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
  - id: p7-out-of-office-reply
    variantCount: 20
    parameters:
      absence:
        columns: [said, option]
        rows:
          - staffing our booth at a packaging fair in Milan | She is at a trade show.
          - hiking in Peru with my family | She is on vacation.
          - helping to set up our new office in Bergen | She is opening a branch.
          - recovering from a minor knee operation | She is on medical leave.
          - taking an intensive course in management | She is receiving training.
      topic:
        columns: [said, option]
        rows:
          - question an amount on one of our invoices | To dispute a charge
          - ask about working for us | To inquire about employment
          - interview someone for a newspaper or magazine | To make a press request
          - offer us paper, ink, or other materials | To propose supplies
          - arrange a group visit to our plant | To organize a tour
    passage: |
      **From:** Ingrid Solberg
      **To:** Paul Mercer
      **Subject:** Automatic reply: Catalog proofs

      Thank you for your message. I am away from the office from Monday, October 2, through Friday, October 13, as I am {{absence.said}}. I will be checking my e-mail only occasionally during this period, so it may take me several days to respond.

      For questions about current print orders, please contact my assistant, Hugo Lemaire, at extension 218. He has access to all of my files and can deal with most requests on the same day. However, if you are writing to {{topic.said}}, please get in touch with our deputy director, Amara Singh, at extension 204, since Hugo is not able to help with this.

      All other messages will be answered in the order in which they were received once I am back at my desk on October 16.

      Ingrid Solberg, Account Director, Norvik Printing
    questions:
      - stem: Why is Ms. Solberg away?
        correct: '{{absence.option}}'
        distractors:
          - She is printing a catalog.
        distractorsFrom: absence.option
        explanation: Le texte dit **« {{absence.said}} »**, ce que « {{absence.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: Why should someone contact Ms. Singh?
        correct: '{{topic.option}}'
        distractors:
          - To check on a current order
        distractorsFrom: topic.option
        explanation: Le texte dit **« {{topic.said}} »**, ce que « {{topic.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
  - id: p7-parking-memo
    variantCount: 20
    parameters:
      work:
        columns: [said, option]
        rows:
          - put in charging points for electric cars | Install power outlets for vehicles
          - fill the holes and lay fresh asphalt | Repair a surface
          - cut back the branches hanging over it | Trim some trees
          - put up brighter lamps along every row | Improve the lighting
          - dig a channel to carry away rainwater | Add a drainage system
      advice:
        columns: [said, option]
        rows:
          - share a ride with a colleague | Carpool
          - do your job from home that week | Work remotely
          - come in by bus or subway | Use public transportation
          - ride a bike to the office | Cycle to work
          - get here before 7:30 in the morning | Arrive early
    passage: |
      **MEMO**

      **To:** All employees
      **From:** Facilities Office
      **Date:** April 3

      The north parking lot will be unavailable for the whole of next week while contractors {{work.said}}. Please remove your vehicle by 7:00 P.M. this Friday, when the gates will be locked. The south lot will remain open, but it has only sixty spaces, and ten of those must be kept free for visitors.

      We have rented additional spaces at the Crown Street garage, which is about fifteen minutes away on foot. Show your employee badge at the entrance, and you will not be charged. Even so, there may not be room for everyone. We therefore strongly encourage you to {{advice.said}} if you possibly can.

      The north lot should reopen on Monday, April 17. We will let you know by e-mail if this date changes. Thank you for your cooperation.
    questions:
      - stem: What will contractors do?
        correct: '{{work.option}}'
        distractors:
          - Replace some gates
        distractorsFrom: work.option
        explanation: Le texte dit **« {{work.said}} »**, ce que « {{work.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What are employees encouraged to do?
        correct: '{{advice.option}}'
        distractors:
          - Request a visitor badge
        distractorsFrom: advice.option
        explanation: Le texte dit **« {{advice.said}} »**, ce que « {{advice.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
  - id: p7-product-care-card
    variantCount: 20
    parameters:
      quality:
        columns: [said, option]
        rows:
          - its colors come entirely from leaves, roots, and berries | It is dyed with plants.
          - only two hundred of them will ever be made | It is a limited edition.
          - its yarn is spun from old sweaters | It contains recycled material.
          - its pattern was drawn by the painter Ilse Varno | It was designed by an artist.
          - it shows a different pattern on each side | It is reversible.
      warning:
        columns: [said, option]
        rows:
          - put it in a tumble dryer | Drying it by machine
          - leave it for days in direct sunshine | Exposing it to strong light
          - press it with a hot iron | Ironing it
          - treat it with bleach or stain remover | Applying harsh chemicals
          - twist it to squeeze out water | Wringing it
    passage: |
      **Thank you for choosing a Tamsin wool blanket**

      Every Tamsin blanket is woven in our mill in the Kerrow Valley, where our family has worked with wool for four generations. What makes this particular model special is that {{quality.said}}. With proper care, it should keep you warm for decades.

      Wool naturally resists dirt and odors, so your blanket will rarely need washing. In most cases, it is enough to shake it out and air it for an hour. Small marks can be removed with a damp cloth and a little mild soap. Whatever you do, never {{warning.said}}, as this will damage the fibers permanently and is not covered by our guarantee.

      Register your purchase on our Web site within sixty days, and we will extend that guarantee from two years to five. You will need the code printed on the back of this card.
    questions:
      - stem: What is indicated about the blanket?
        correct: '{{quality.option}}'
        distractors:
          - It must be washed often.
        distractorsFrom: quality.option
        explanation: Le texte dit **« {{quality.said}} »**, ce que « {{quality.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What are owners warned against?
        correct: '{{warning.option}}'
        distractors:
          - Using mild soap
        distractorsFrom: warning.option
        explanation: Le texte dit **« {{warning.said}} »**, ce que « {{warning.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
  - id: p7-delivery-text-chain
    variantCount: 20
    parameters:
      problem:
        columns: [said, option]
        rows:
          - a truck is parked across the service entrance | A vehicle is blocking her way.
          - nobody can find the key to the ballroom | A room is locked.
          - the freight elevator has stopped working | Some machinery is out of order.
          - a lunch party is still using the ballroom | Another event has not ended.
          - security can't find my name on the list of suppliers | She has not been cleared to enter.
      task:
        columns: [said, option]
        rows:
          - talk to the student applying for the weekend job | He will interview a candidate.
          - call the grower about next week's roses | He will contact a supplier.
          - take today's cash to the bank | He will make a deposit.
          - see the couple who want to discuss their wedding | He will meet some clients.
          - redo the arrangement in the front window | He will change a display.
    passage: |
      **Carla Ruiz (1:41 P.M.)**
      Hi, Sam. I'm at the Westbrook Hotel with their flower order, but I can't unload. The trouble is that {{problem.said}}.

      **Sam Whitford (1:43 P.M.)**
      Oh, no. Their banquet starts at five, and they wanted everything in place by three. Have you spoken to the events manager?

      **Carla Ruiz (1:44 P.M.)**
      Yes, she says it will be sorted out in about half an hour. I can wait, but then I won't be back at the shop in time to {{task.said}}.

      **Sam Whitford (1:46 P.M.)**
      Leave that to me. It's been quiet here since lunch, and Noor can look after the counter.

      **Carla Ruiz (1:47 P.M.)**
      That's a relief. I'll send you a picture when the tables are done.

      **Sam Whitford (1:48 P.M.)**
      Please do. It's our first job for that hotel, and I'd like it to be perfect.
    questions:
      - stem: What problem does Ms. Ruiz report?
        correct: '{{problem.option}}'
        distractors:
          - A banquet has been canceled.
        distractorsFrom: problem.option
        explanation: Le texte dit **« {{problem.said}} »**, ce que « {{problem.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: At 1:46 P.M., what does Mr. Whitford mean when he writes, "Leave that to me"?
        correct: '{{task.option}}'
        distractors:
          - He will set the hotel's tables.
        distractorsFrom: task.option
        explanation: '**Leave that to me** (« je m’en charge ») renvoie à la tâche citée juste avant : **« {{task.said}} »**. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.'
