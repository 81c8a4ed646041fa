exam: CFA
part: ethics
questions:
  - id: cfa-ethics-001
    stem: >-
      Local law lets Inès Morel, CFA, keep referral fees secret, while the Code and Standards require
      disclosure. She must:
    correct: Disclose the fees
    distractors:
      - Follow local law, which takes precedence
      - Disclose only to foreign clients
      - Stop accepting all fees
    explanation: >-
      Members follow the stricter of applicable law and the Code and Standards. A permissive local law does
      not lower that minimum.
    difficulty: 1
  - id: cfa-ethics-002
    stem: >-
      Tariq Bell, CFA, finds that his team is selling a fund with an illegal prospectus. His supervisor and
      compliance refuse to act. The Standards require him to:
    correct: Dissociate from the sales, even if that means resigning
    distractors:
      - Report the firm to the regulator in all cases
      - Continue after recording his objection
      - Alert the financial press
    explanation: >-
      Knowledge of the Law requires dissociation, which may ultimately mean resigning. Reporting to a
      regulator can be wise, but is required only where the law says so.
    difficulty: 2
  - id: cfa-ethics-003
    stem: >-
      Lena Voss, CFA, is subject to a national law that bans analysts from owning covered stocks. The
      Standards would allow ownership with disclosure. She should:
    correct: Own no covered stocks
    distractors:
      - Own them with disclosure
      - Own them with her supervisor's written consent
      - Own only immaterial amounts
    explanation: >-
      The law is stricter here, so it governs. Disclosure would satisfy the Standards on conflicts but cannot
      make an illegal holding acceptable.
    difficulty: 2
  - id: cfa-ethics-004
    stem: >-
      Counsel tells Omar Reyes, CFA, that a sales practice is legal. Reyes knows that a statute clearly
      prohibits it but goes ahead. He has:
    correct: Violated Knowledge of the Law
    distractors:
      - Complied, because he relied on legal advice
      - Complied, unless a client loses money
      - Transferred responsibility to his firm
    explanation: >-
      Members must not knowingly take part in a legal violation. Consulting counsel is good practice but does
      not remove personal responsibility.
    difficulty: 2
  - id: cfa-ethics-005
    stem: >-
      An issuer offers analyst Chloé Adler, CFA, a luxury ski week shortly before she updates its rating. She
      should:
    correct: Decline the trip
    distractors:
      - Accept and disclose it in the report
      - Accept after publishing the rating
      - Accept if other analysts are also invited
    explanation: >-
      A lavish gift from a covered company can reasonably be expected to compromise objectivity. Disclosing it
      does not remove that threat.
    difficulty: 1
  - id: cfa-ethics-006
    stem: >-
      A mine can be reached only by its owner's charter plane and has only basic company lodging. Analyst Ravi
      Nolan, CFA, may:
    correct: Accept the flight and lodging if he remains objective
    distractors:
      - Accept only if he already rates the stock a buy
      - Never visit at the owner's expense
      - Accept only with the regulator's written approval
    explanation: >-
      Modest issuer-provided arrangements are acceptable where commercial ones are unavailable. Paying one's
      own way is best practice, not an absolute ban on such visits.
    difficulty: 2
  - id: cfa-ethics-007
    stem: >-
      Investment bankers press Sara Lund, CFA, to upgrade a client that her analysis rates a sell. If the firm
      will not publish a sell, it should:
    correct: Put the stock on a restricted list and give only factual information
    distractors:
      - Publish a hold as a compromise
      - Publish a buy that discloses the banking relationship
      - Assign a more optimistic analyst
    explanation: >-
      A restricted list avoids publishing an opinion that the analyst does not hold. A compromise rating would
      still surrender her independence.
    difficulty: 2
  - id: cfa-ethics-008
    stem: >-
      An issuer hires Paul Okoro, CFA, to write research on it. Which pay arrangement best protects his
      objectivity?
    correct: A disclosed flat fee agreed in advance
    distractors:
      - Disclosed warrants on the issuer's shares
      - A bonus for each new investor
      - A fee payable if management approves the report
    explanation: >-
      A flat fee does not depend on the conclusion or the share price. Warrants reward a favorable report even
      when they are disclosed.
    difficulty: 2
  - id: cfa-ethics-009
    stem: >-
      Mina Roche, CFA, selects managers for a public pension plan. A bidding manager offers to pay for her
      family's holiday. Accepting would most directly violate:
    correct: Independence and Objectivity
    distractors:
      - Fair Dealing
      - Priority of Transactions
      - Preservation of Confidentiality
    explanation: >-
      The benefit could sway her choice of manager. Fair Dealing concerns treatment of clients, not treatment
      of competing suppliers.
    difficulty: 2
  - id: cfa-ethics-010
    stem: >-
      Hugo Stein, CFA, tells clients that an equity fund is certain to earn 8% a year because it has done so
      for a decade. This violates:
    correct: Misrepresentation
    distractors:
      - Market Manipulation
      - Additional Compensation Arrangements
      - No Standard, if the history is accurate
    explanation: >-
      A risky return must not be presented as guaranteed. An accurate track record does not make the future
      certain.
    difficulty: 1
  - id: cfa-ethics-011
    stem: >-
      Which material may Ada Ferrand, CFA, use in a report without naming its source?
    correct: Inflation data from a recognized statistical service
    distractors:
      - A competitor's forecast that she has carefully reworded
      - A chart from an independent blog
      - An outside analyst's model with minor changes
    explanation: >-
      Factual data from recognized statistical services need no attribution. Rewording another person's
      forecast without credit is still plagiarism.
    difficulty: 2
  - id: cfa-ethics-012
    stem: >-
      Noah Petit, CFA, notices that a typing error in his brochure overstates assets under management tenfold.
      He must:
    correct: Stop using it and correct the error with recipients
    distractors:
      - Use the remaining copies, since the error was unintentional
      - Correct it at the next annual update
      - Explain it only if asked
    explanation: >-
      The original slip was not a knowing misrepresentation. Continuing to circulate it after discovery would
      be one.
    difficulty: 2
  - id: cfa-ethics-013
    stem: >-
      A firm reissues a model built by an analyst who has since left, under the firm's name and without
      crediting her. This is:
    correct: Permitted, as the firm owns the work
    distractors:
      - Plagiarism by the firm
      - Permitted only with her written consent
      - A breach of client confidentiality
    explanation: >-
      Work done for an employer belongs to the firm, which may keep using it. It would be a misrepresentation
      for another analyst to claim it as solely his own.
    difficulty: 3
  - id: cfa-ethics-014
    stem: >-
      Eva Marin, CFA, replaces her small-cap fund's benchmark with a cash index solely to make results look
      strong. She most likely violates:
    correct: Misrepresentation
    distractors:
      - Priority of Transactions
      - Preservation of Confidentiality
      - Referral Fees
    explanation: >-
      Choosing an unrepresentative benchmark to flatter results misleads investors. No personal trade is
      involved, so transaction priority is not at issue.
    difficulty: 2
  - id: cfa-ethics-015
    stem: >-
      Which conduct most likely violates the Standard on Misconduct?
    correct: Submitting forged receipts for travel expenses
    distractors:
      - Being arrested at a peaceful protest
      - Filing for bankruptcy after medical bills
      - Receiving a parking fine
    explanation: >-
      Forgery is dishonest and reflects on professional integrity. Peaceful civil disobedience generally does
      not, even when it leads to arrest.
    difficulty: 1
  - id: cfa-ethics-016
    stem: >-
      Luc Haber, CFA, regularly drinks heavily at lunch, which is legal, and then trades for clients while
      impaired. He:
    correct: Violates Misconduct
    distractors:
      - Complies, because drinking is legal
      - Violates a Standard only if clients lose money
      - Complies if his employer has no alcohol policy
    explanation: >-
      Behavior that undermines professional competence is misconduct. The Standard reaches legal acts and does
      not require a client loss.
    difficulty: 2
  - id: cfa-ethics-017
    stem: >-
      Zoé Karim, CFA, is promoted to oversee derivatives strategies that she does not understand. The Standard
      on Competence requires her to:
    correct: Acquire the knowledge and skills that her new role demands
    distractors:
      - Earn another professional designation
      - Complete a fixed number of training hours each year
      - Do nothing, because she holds the charter
    explanation: >-
      Members must have and maintain the competence that their responsibilities demand. The Standard
      prescribes no particular credential or number of hours.
    difficulty: 2
  - id: cfa-ethics-018
    stem: >-
      A chief financial officer privately tells Ben Arnaud, CFA, of an unannounced takeover bid. Arnaud may:
    correct: Neither trade on the news nor prompt anyone else to trade on it
    distractors:
      - Trade for clients but not for himself
      - Tip colleagues if he does not profit
      - Trade once he has told his compliance officer
    explanation: >-
      The news is material and nonpublic, so he must not act or cause others to act on it. His duty to clients
      does not justify insider trading.
    difficulty: 1
  - id: cfa-ethics-019
    stem: >-
      Using public filings, store visits and immaterial nonpublic remarks from suppliers, Nora Weiss, CFA,
      concludes that earnings will collapse. She may:
    correct: Publish and trade on her conclusion
    distractors:
      - Act only after the company confirms her conclusion
      - Publish but not trade for clients
      - Not act, because her conclusion is material
    explanation: >-
      The mosaic theory permits conclusions built from public and nonmaterial nonpublic information. The
      conclusion may be material without becoming inside information.
    difficulty: 2
  - id: cfa-ethics-020
    stem: >-
      A chief executive tells twelve analysts at a closed meeting that the firm has lost its main customer.
      The information is:
    correct: Material and nonpublic
    distractors:
      - Public, because several analysts heard it
      - Immaterial until it is put in writing
      - Usable under the mosaic theory
    explanation: >-
      Selective disclosure does not make news available to the market. The analysts should urge public release
      and refrain from acting, however many attended.
    difficulty: 2
  - id: cfa-ethics-021
    stem: >-
      Ivan Costa's dentist, who has no link to a company, guesses that it will be acquired. This information
      is most likely:
    correct: Immaterial, because the source has no reliable knowledge
    distractors:
      - Material, because it concerns a possible acquisition
      - Inside information, as it is unpublished
      - Material if Costa believes it
    explanation: >-
      Materiality depends on reliability as well as subject. A takeover is important, but an outsider's guess
      is not reliable information about one.
    difficulty: 2
  - id: cfa-ethics-022
    stem: >-
      Which control best stops deal information from moving from a bank's advisory unit to its brokerage unit?
    correct: An information barrier run by compliance
    distractors:
      - Sharing staff between the two units
      - Annual disclosure of employees' holdings
      - Giving the information to senior brokers only
    explanation: >-
      A firewall limits and monitors communication between departments. Holdings reports may detect personal
      trades but do not stop information from spreading.
    difficulty: 2
  - id: cfa-ethics-023
    stem: >-
      A paid expert gives Lea Simon, CFA, unpublished decisive results of a drug trial. He had signed a
      promise to share no confidential data. Simon:
    correct: Must not trade on the results
    distractors:
      - May rely on his signed promise and trade
      - May trade because she paid for the research
      - May trade in options but not in shares
    explanation: >-
      She remains responsible for recognizing material nonpublic information. The expert's agreement does not
      change its nature, and the ban covers derivatives too.
    difficulty: 3
  - id: cfa-ethics-024
    stem: >-
      Max Duval, CFA, shorts a stock and then posts invented fraud rumors about it. This is:
    correct: Information-based manipulation
    distractors:
      - Transaction-based manipulation
      - An application of the mosaic theory
      - Acceptable if he discloses the short position
    explanation: >-
      He spreads false information to move a price. Transaction-based manipulation instead uses trades to
      create a false picture of price or volume.
    difficulty: 1
  - id: cfa-ethics-025
    stem: >-
      Aya Brandt, CFA, trades a stock back and forth between two funds that she controls to attract buyers
      with apparent volume. She violates:
    correct: Market Manipulation
    distractors:
      - Material Nonpublic Information
      - Record Retention
      - No Standard, if the price is unchanged
    explanation: >-
      Trades intended to mislead the market about liquidity are manipulation. Distorting volume is enough,
      even without a price change.
    difficulty: 2
  - id: cfa-ethics-026
    stem: >-
      Tom Renard, CFA, sells a large holding in an illiquid stock to meet redemptions, and its price drops 9%.
      He most likely:
    correct: Has not manipulated the market, as he did not intend to mislead
    distractors:
      - Has manipulated the market by moving the price
      - Had to announce the sale beforehand
      - Had to obtain the issuer's consent
    explanation: >-
      Manipulation requires an intent to mislead market participants. A legitimate trade can have a large
      price impact without being a violation.
    difficulty: 3
  - id: cfa-ethics-027
    stem: >-
      Julia Sato, CFA, manages a company's pension fund. Her duty of loyalty is owed to:
    correct: The plan's participants and beneficiaries
    distractors:
      - The executives who hired her
      - The shareholders of the sponsoring company
      - The plan's broker
    explanation: >-
      The people who will receive the pensions are the ultimate clients. Management's role in hiring her does
      not put its interests first.
    difficulty: 1
  - id: cfa-ethics-028
    stem: >-
      Which purchase with client brokerage commissions is most appropriate?
    correct: Research used to manage the client's portfolio
    distractors:
      - Office furniture for the portfolio management team
      - Advertising for the manager's funds
      - The manager's accounting software
    explanation: >-
      Commissions belong to the client and must buy things that benefit the client. General overhead must be
      paid by the manager.
    difficulty: 2
  - id: cfa-ethics-029
    stem: >-
      A client instructs Adam Leroy, CFA, to use a particular broker, which provides services to her but
      executes poorly. Leroy should:
    correct: Comply and warn that she may not get best execution
    distractors:
      - Refuse, as directed brokerage is prohibited
      - Send other clients' trades there too
      - Ignore the instruction without telling her
    explanation: >-
      A client may direct her own brokerage for her own benefit. The manager should explain that she may not
      obtain best execution rather than refuse.
    difficulty: 2
  - id: cfa-ethics-030
    stem: >-
      Which proxy voting policy is consistent with Loyalty, Prudence, and Care?
    correct: Skipping votes whose cost exceeds the client benefit
    distractors:
      - Always voting with management, whatever the proposal
      - Voting to win business for the manager
      - Keeping the voting policy secret from clients
    explanation: >-
      Proxies have economic value, but a cost-benefit analysis can justify not voting some. Blindly following
      management neglects that value.
    difficulty: 2
  - id: cfa-ethics-031
    stem: >-
      Clara Diaz, CFA, sends client trades to an expensive broker because it refers prospects to her. She most
      directly violates:
    correct: Loyalty, Prudence, and Care
    distractors:
      - Performance Presentation
      - Preservation of Confidentiality
      - Record Retention
    explanation: >-
      She spends client money for her own benefit instead of seeking best execution. Nothing here concerns how
      she reports performance.
    difficulty: 2
  - id: cfa-ethics-032
    stem: >-
      Yann Moss, CFA, phones his largest clients about a downgrade a day before informing the rest. He
      violates:
    correct: Fair Dealing
    distractors:
      - Suitability
      - Diligence and Reasonable Basis
      - No Standard, as they pay higher fees
    explanation: >-
      All clients must have a fair opportunity to act on a changed recommendation. Higher fees can buy extra
      service but not a head start.
    difficulty: 1
  - id: cfa-ethics-033
    stem: >-
      After emailing a new recommendation to all clients, Rita Klein, CFA, discusses it with those who buy a
      disclosed premium service open to everyone. This is:
    correct: Permitted
    distractors:
      - A violation of Fair Dealing
      - Selective disclosure of inside information
      - Permitted only if the calls are free
    explanation: >-
      Disclosed service levels are allowed if they are available to all and disadvantage no one. Fair
      treatment does not mean identical treatment.
    difficulty: 2
  - id: cfa-ethics-034
    stem: >-
      An oversubscribed IPO suits several clients of Sam Girard, CFA, who all placed orders. He should
      allocate shares:
    correct: Among the clients, pro rata by order size
    distractors:
      - To the highest-fee accounts first
      - To accounts with recent losses
      - Pro rata among the clients and himself
    explanation: >-
      Pro rata allocation treats interested clients fairly. He must forgo shares for himself while client
      demand is unfilled.
    difficulty: 2
  - id: cfa-ethics-035
    stem: >-
      The aunt of Maya Blanc, CFA, has an ordinary fee-paying account in which Blanc has no beneficial
      interest. For a suitable hot issue, Blanc should:
    correct: Treat her like any other client
    distractors:
      - Exclude her to avoid the appearance of a conflict
      - Fill her order after all the others
      - Fill her order first and disclose it
    explanation: >-
      A regular family client account must be neither favored nor disadvantaged. Excluding the aunt would
      itself be unfair to a client.
    difficulty: 3
  - id: cfa-ethics-036
    stem: >-
      A client unaware that yesterday's rating changed from buy to sell places a buy order with Eli Fournier,
      CFA. He should:
    correct: Tell her of the change before accepting it
    distractors:
      - Execute it and then send her the new report
      - Refuse the order outright
      - Execute half of the order
    explanation: >-
      Clients whose orders run against a changed recommendation should hear of it first. Informing her
      afterwards denies her the chance to reconsider.
    difficulty: 2
  - id: cfa-ethics-037
    stem: >-
      Before recommending investments to a new advisory client, Anna Perrin, CFA, must first:
    correct: Learn his objectives and constraints
    distractors:
      - Show him the firm's best-performing funds
      - Sell his existing holdings
      - Obtain a regulator's approval
    explanation: >-
      Suitability begins with an inquiry into the client's circumstances and risk tolerance. Strong past
      returns say nothing about fit.
    difficulty: 1
  - id: cfa-ethics-038
    stem: >-
      Karl Mbeki, CFA, buys protective puts for a cautious client whose mandate allows derivatives.
      Suitability should be judged by:
    correct: Their effect on the risk and return of the whole portfolio
    distractors:
      - Their volatility as a stand-alone investment
      - Whether they expire in the money
      - Whether other clients own them
    explanation: >-
      An instrument is assessed in the context of the total portfolio. Puts are risky alone but can reduce the
      risk of a shareholding.
    difficulty: 2
  - id: cfa-ethics-039
    stem: >-
      Lou Vidal, CFA, runs a fund with a high-dividend mandate and takes a large position in a promising
      start-up that pays nothing. She most likely violates:
    correct: Suitability
    distractors:
      - Fair Dealing
      - Market Manipulation
      - No Standard, if the stock rises
    explanation: >-
      A fund manager must invest consistently with the stated mandate. A good outcome does not excuse
      departing from it.
    difficulty: 2
  - id: cfa-ethics-040
    stem: >-
      A client insists on an unsuitable trade that would materially change her portfolio's risk. After
      explaining the problem, her adviser should:
    correct: Seek to update her investment policy statement first
    distractors:
      - Execute it without further steps
      - Offset it secretly with another trade
      - Report the client to the securities regulator
    explanation: >-
      A material unsolicited trade calls for revisiting the investment policy statement. Simply executing it
      would leave the portfolio at odds with its agreed objectives.
    difficulty: 3
  - id: cfa-ethics-041
    stem: >-
      An advisory client inherits a fortune two months after his annual review. His adviser should reassess
      his policy statement:
    correct: Promptly
    distractors:
      - At the next annual review
      - Only if returns disappoint
      - Only at the client's written request
    explanation: >-
      A material change in circumstances can alter objectives and constraints. Annual review is a minimum, not
      a reason to delay.
    difficulty: 1
  - id: cfa-ethics-042
    stem: >-
      Nils Faure, CFA, advertises his best account's return as what his clients typically earn. He violates:
    correct: Performance Presentation
    distractors:
      - Priority of Transactions
      - Additional Compensation Arrangements
      - No Standard, as the return is real
    explanation: >-
      Performance information must be fair, accurate and complete. A real but cherry-picked return misleads; a
      composite of similar accounts would not.
    difficulty: 2
  - id: cfa-ethics-043
    stem: >-
      Dina Royer, CFA, wants to show prospects the back-tested results of a new model. She:
    correct: May if they are clearly labeled as simulated
    distractors:
      - May merge them with live returns without comment
      - May never show simulated results
      - Must first have her firm verified under GIPS
    explanation: >-
      Simulated results are allowed with clear disclosure of their nature. Blending them silently into a live
      record misrepresents performance.
    difficulty: 2
  - id: cfa-ethics-044
    stem: >-
      At a new firm, Théo Grant, CFA, cites a record earned by his former team. He should disclose:
    correct: Where it was earned and his role
    distractors:
      - Nothing if the figures are accurate
      - The names of the former clients
      - Only the years in which he beat the benchmark
    explanation: >-
      Prospects need to know whose record it is and what he contributed. Accurate numbers can still mislead if
      they appear to belong to him or the new firm alone.
    difficulty: 3
  - id: cfa-ethics-045
    stem: >-
      A charity asks Emma Tran, CFA, for names of wealthy clients who might donate. She should:
    correct: Withhold them unless the clients consent
    distractors:
      - Share them because the cause is charitable
      - Share only former clients' names
      - Share names without account balances
    explanation: >-
      Client information is confidential unless an exception, such as consent, applies. The duty also covers
      former clients.
    difficulty: 1
  - id: cfa-ethics-046
    stem: >-
      A valid court order requires Jon Aubert, CFA, to hand over a client's records. He should:
    correct: Provide the records that the order requires of him
    distractors:
      - Refuse unless the client agrees in writing
      - Destroy the sensitive pages
      - Close the account instead
    explanation: >-
      Disclosure required by law is an exception to confidentiality. Client consent is a separate exception
      and is not also needed.
    difficulty: 2
  - id: cfa-ethics-047
    stem: >-
      A prospect shares her finances with Lila Bauer, CFA, but hires another adviser. Bauer's duty of
      confidentiality:
    correct: Still applies
    distractors:
      - Never arose, because no contract was signed
      - Ended when the prospect chose another firm
      - Lasts for thirty days
    explanation: >-
      The duty covers current, former and prospective clients. It does not depend on a signed contract.
    difficulty: 2
  - id: cfa-ethics-048
    stem: >-
      Marc Ito, CFA, suspects a client of wrongdoing, but applicable law forbids disclosing client information
      to outsiders even then. He should:
    correct: Keep it confidential and consult compliance
    distractors:
      - Tell the police, since the Standards override the law
      - Warn the client's business partners
      - Publish the facts anonymously
    explanation: >-
      Where the law requires confidentiality, members must respect it. The exception for illegal activity does
      not authorize breaking that law.
    difficulty: 3
  - id: cfa-ethics-049
    stem: >-
      Before resigning, Iris Colin, CFA, asks her employer's clients to follow her to a new firm. She
      violates:
    correct: Loyalty to her employer
    distractors:
      - Fair Dealing
      - Preservation of Confidentiality
      - No Standard, if she calls after hours
    explanation: >-
      Soliciting clients while still employed harms the employer. The time of day makes no difference.
    difficulty: 1
  - id: cfa-ethics-050
    stem: >-
      While still employed, Leo Hahn, CFA, registers a future competing firm and leases an office on weekends.
      He contacts no clients. He:
    correct: Has made permissible preparations to compete
    distractors:
      - Has violated his duty of loyalty
      - Needed his employer's written consent
      - Needed to notify his clients first
    explanation: >-
      Preparing to compete on one's own time is allowed. Consent is needed to actually compete while employed,
      which he has not done.
    difficulty: 2
  - id: cfa-ethics-051
    stem: >-
      After leaving her firm, Sofia Nash, CFA, finds former clients in a public directory and calls them. She
      has no non-solicitation agreement. This is:
    correct: Permitted
    distractors:
      - A misuse of her former employer's property
      - Permitted only after one year
      - A violation of Fair Dealing
    explanation: >-
      Former employees may use public information and general knowledge to compete. Taking the firm's client
      list would have been different.
    difficulty: 2
  - id: cfa-ethics-052
    stem: >-
      On leaving, Alex Roy, CFA, copies valuation models that he built for his employer, without permission.
      This is:
    correct: A violation, as the firm owns them
    distractors:
      - Acceptable, because he is their author
      - Acceptable if he built them on his home computer
      - Acceptable if they hold no client data
    explanation: >-
      Work produced for an employer is its property wherever it was created. He can take his skills but not
      the files.
    difficulty: 2
  - id: cfa-ethics-053
    stem: >-
      After internal warnings fail, Nina Sorel, CFA, lawfully gives a regulator evidence that her firm
      defrauds clients. She seeks no personal gain. She:
    correct: Acts consistently with the Standards
    distractors:
      - Violates her duty of loyalty to the firm
      - Should have resigned and stayed silent
      - Needed her supervisor's consent
    explanation: >-
      Protecting clients and market integrity can outweigh loyalty to an employer. Loyalty does not require
      concealing fraud.
    difficulty: 3
  - id: cfa-ethics-054
    stem: >-
      Igor Lemay, CFA, wants to do paid independent work that competes with his employer. He must first:
    correct: Describe the terms and get the employer's consent
    distractors:
      - Tell his employer only once the income becomes material
      - Obtain approval from CFA Institute
      - Confine the work to weekends
    explanation: >-
      Competing independent practice needs the employer's informed consent before it starts. Working on
      weekends does not remove the conflict.
    difficulty: 2
  - id: cfa-ethics-055
    stem: >-
      A client promises Vera Dumas, CFA, a week on his yacht if his account beats its benchmark next year. To
      accept, she needs:
    correct: Written consent from all parties involved
    distractors:
      - Oral approval from her supervisor
      - Only to disclose it after the trip
      - Nothing, because the reward is not paid in cash
    explanation: >-
      A benefit tied to future performance is additional compensation that could make her favor one account.
      It needs advance written consent, whether cash or not.
    difficulty: 2
  - id: cfa-ethics-056
    stem: >-
      A client unexpectedly gives Otto Meyer, CFA, concert tickets as thanks for last year's results. Under
      the Standards, he may:
    correct: Accept the tickets, provided that he discloses them to his employer
    distractors:
      - Accept without telling anyone
      - Never accept a gift from a client
      - Accept only with all other clients' written consent
    explanation: >-
      A client's gift for past work may be accepted with disclosure so that the employer can watch for
      favoritism. It differs from a promised reward for future results.
    difficulty: 3
  - id: cfa-ethics-057
    stem: >-
      Gina Pons, CFA, is offered a supervisory role at a firm with clearly inadequate compliance procedures.
      She should:
    correct: Decline in writing until they are fixed
    distractors:
      - Accept and delegate compliance to a deputy
      - Accept, as only compliance staff are responsible
      - Accept and supervise only charterholders
    explanation: >-
      She cannot discharge supervisory duties without an adequate system. Delegating would not relieve her of
      responsibility.
    difficulty: 2
  - id: cfa-ethics-058
    stem: >-
      Rémi Shaw, CFA, learns that a subordinate may be front-running clients. He should:
    correct: Investigate and restrict the person's activity
    distractors:
      - Accept the person's written promise to stop doing it
      - Report it upward and do nothing more
      - Wait for a client to complain
    explanation: >-
      A supervisor must establish the facts promptly and prevent further violations meanwhile. A warning or an
      assurance alone is insufficient.
    difficulty: 2
  - id: cfa-ethics-059
    stem: >-
      An employee cleverly conceals a violation despite sound procedures that her supervisor, a charterholder,
      diligently enforced. The supervisor:
    correct: Has probably not violated the Standards
    distractors:
      - Is automatically liable for every subordinate's act
      - Is responsible only if she is a candidate
      - Must give up the charter
    explanation: >-
      Supervisors must make reasonable efforts to prevent and detect violations. They do not guarantee that
      none will occur.
    difficulty: 3
  - id: cfa-ethics-060
    stem: >-
      Tess Morin, CFA, issues a buy recommendation based solely on an anonymous forum post. She violates:
    correct: Diligence and Reasonable Basis
    distractors:
      - Priority of Transactions
      - Preservation of Confidentiality
      - No Standard, if the price rises
    explanation: >-
      Recommendations need appropriate research and investigation. A lucky outcome does not supply the missing
      basis.
    difficulty: 1
  - id: cfa-ethics-061
    stem: >-
      Before relying on third-party research, Abel Cruz, CFA, should:
    correct: Assess its assumptions, rigor and objectivity
    distractors:
      - Reproduce every one of its calculations from raw data
      - Check only that it is widely sold
      - Obtain a guarantee of its forecasts
    explanation: >-
      Members must make reasonable efforts to establish that outside research is sound. They need not redo all
      the work.
    difficulty: 2
  - id: cfa-ethics-062
    stem: >-
      Hana Rey, CFA, disagrees with her team's conclusion but accepts that it has a reasonable and adequate
      basis. She:
    correct: May remain identified as an author of the report
    distractors:
      - Must remove her name from the report
      - Must send clients her own forecast
      - Must report the team to compliance
    explanation: >-
      A member can be identified with soundly based group research despite a different opinion. Dissociation
      is needed when the basis is inadequate.
    difficulty: 3
  - id: cfa-ethics-063
    stem: >-
      Joel Marchand, CFA, hires an external manager solely because its fee is lowest. He most likely violates:
    correct: Diligence and Reasonable Basis
    distractors:
      - Referral Fees
      - Additional Compensation Arrangements
      - No Standard, as clients save money
    explanation: >-
      Selecting an adviser requires reviewing its process, controls and record. Low cost alone does not show
      that it is appropriate.
    difficulty: 2
  - id: cfa-ethics-064
    stem: >-
      A thoroughly researched, suitable recommendation by Cora Lang, CFA, loses 40% after an unforeseeable
      disaster. She has:
    correct: Not violated the Standards
    distractors:
      - Violated Diligence and Reasonable Basis
      - Violated Suitability
      - A duty to reimburse her clients
    explanation: >-
      Diligence is judged on the process and the information available at the time. A loss is not evidence in
      itself of a violation.
    difficulty: 2
  - id: cfa-ethics-065
    stem: >-
      Dan Weber, CFA, writes that a company's profit "will double", although this is only his estimate. He
      fails to:
    correct: Distinguish fact from opinion
    distractors:
      - Retain adequate records
      - Give priority to client transactions
      - Protect confidential information
    explanation: >-
      A forecast must be presented as an opinion. Keeping records that support it would not make it a fact.
    difficulty: 1
  - id: cfa-ethics-066
    stem: >-
      A firm replaces fundamental stock picking with an algorithm. Its charterholder manager must:
    correct: Promptly tell clients and prospects about the new process
    distractors:
      - Tell clients only if performance deteriorates
      - Publish the complete source code
      - Tell only new clients
    explanation: >-
      Material changes to the investment process must be disclosed promptly. Clients need to understand the
      approach, not to receive the code.
    difficulty: 2
  - id: cfa-ethics-067
    stem: >-
      At the start of an advisory relationship, the Standard on client communication requires disclosing:
    correct: The nature of the services and their costs
    distractors:
      - The fees paid by each of the other clients
      - The adviser's personal net worth
      - A minimum guaranteed return
    explanation: >-
      Clients need to know what they will receive and what it will cost them. Other clients' arrangements are
      not part of that disclosure.
    difficulty: 2
  - id: cfa-ethics-068
    stem: >-
      Elsa Kone, CFA, knows that her leveraged strategy stops working above a certain asset size. Her
      marketing must disclose:
    correct: Both the leverage risk and the capacity limit
    distractors:
      - Only the leverage risk
      - Only the capacity limit
      - Neither until one of them has caused a client loss
    explanation: >-
      Significant risks and limitations of the process must both be communicated. Capacity matters to
      investors even before it is reached.
    difficulty: 3
  - id: cfa-ethics-069
    stem: >-
      Where neither regulation nor firm policy sets a period, CFA Institute recommends keeping records for at
      least:
    correct: Seven years
    distractors:
      - Three years
      - Five years
      - Ten years
    explanation: >-
      Seven years is the recommended default. A shorter period such as five years applies only if regulation
      or firm policy provides it.
    difficulty: 1
  - id: cfa-ethics-070
    stem: >-
      At a new employer, Finn Robin, CFA, wants to reissue an old recommendation whose supporting files stayed
      at his former firm. He must:
    correct: Rebuild the support from permitted sources
    distractors:
      - Rely on his memory of the original analysis
      - Download the files with his old password
      - Cite his former job title instead
    explanation: >-
      Recommendations need supporting records, and the old ones belong to the former firm. Memory is no
      substitute for re-creating them from public or company sources.
    difficulty: 3
  - id: cfa-ethics-071
    stem: >-
      Jade Olsen, CFA, gives investment advice through a messaging app. These messages:
    correct: Should be retained as records
    distractors:
      - Are exempt because they are informal
      - Need retaining only if the client trades
      - Must be deleted to protect confidentiality
    explanation: >-
      Record retention depends on content rather than medium. An informal channel does not exempt investment
      communications.
    difficulty: 2
  - id: cfa-ethics-072
    stem: >-
      Greg Amar, CFA, inherits a large holding in a company that he covers. If he writes a new report, he must
      at least:
    correct: Disclose the holding prominently
    distractors:
      - Lower his rating to neutral
      - Transfer the shares to his spouse
      - Disclose it only to his supervisor
    explanation: >-
      Readers need to know of an interest that could bias him. Moving the shares to a spouse would not remove
      the conflict.
    difficulty: 1
  - id: cfa-ethics-073
    stem: >-
      Kim Lacroix, CFA, earns a larger bonus for selling in-house funds. When recommending them, she must:
    correct: Disclose the incentive to clients and prospects
    distractors:
      - Say nothing if the funds are suitable
      - Disclose it only if a client asks
      - Disclose it only to the regulator
    explanation: >-
      Pay that could bias advice is a conflict that must be avoided or disclosed. Suitability is a separate
      duty and does not replace disclosure.
    difficulty: 2
  - id: cfa-ethics-074
    stem: >-
      Which disclosure of an analyst's seat on a covered company's board is adequate?
    correct: A prominent, plain statement in the report
    distractors:
      - A general warning that conflicts may sometimes exist
      - An entry in the company's own annual report
      - An oral remark to colleagues
    explanation: >-
      Conflict disclosures must be clear and reach the people relying on the advice. Boilerplate does not let
      them assess the specific conflict.
    difficulty: 2
  - id: cfa-ethics-075
    stem: >-
      Ugo Pratt, CFA, buys shares for himself just before entering a large client order in the same stock. He
      violates:
    correct: Priority of Transactions
    distractors:
      - Performance Presentation
      - Record Retention
      - No Standard, if the client also profits
    explanation: >-
      Client trades come before personal trades. Front-running is a violation even when the client later makes
      money.
    difficulty: 1
  - id: cfa-ethics-076
    stem: >-
      With preclearance and no client orders pending, Mila Fabre, CFA, sells a stock that her firm has long
      rated a buy, to pay tuition. This is:
    correct: Permitted if clients are not disadvantaged
    distractors:
      - Prohibited because it contradicts the firm's rating
      - Market manipulation
      - Permitted only if she changes the rating
    explanation: >-
      Personal trades are allowed when they neither harm clients nor exploit their trading. A trade against
      the rating for personal needs is not automatically improper.
    difficulty: 3
  - id: cfa-ethics-077
    stem: >-
      Which procedure most directly prevents employees from front-running clients?
    correct: Blackout periods and preclearance
    distractors:
      - Annual suitability reviews
      - Pro rata allocation of new issues among clients
      - Composite reporting
    explanation: >-
      These controls stop personal trades around client orders. Pro rata allocation addresses fairness among
      clients instead.
    difficulty: 2
  - id: cfa-ethics-078
    stem: >-
      A tax lawyer pays Ali Berger, CFA, for each client whom he sends to her. Berger must disclose the
      arrangement:
    correct: Before the client engages the lawyer
    distractors:
      - Once the lawyer has paid him
      - Only if it raises the fee that the client pays
      - In his next annual letter
    explanation: >-
      Clients need to weigh a referral's partiality before acting on it. Disclosure after payment comes too
      late.
    difficulty: 2
  - id: cfa-ethics-079
    stem: >-
      A bank pays Rose Quinn, CFA, a bonus for steering her clients to its own trust department. She must:
    correct: Disclose the bonus to those clients
    distractors:
      - Disclose nothing, since the payment is internal
      - Refuse, since referral fees are banned
      - Disclose it only to the trust department
    explanation: >-
      Referral disclosure also covers payments between departments. Such fees are allowed, but clients must
      know their nature and value.
    difficulty: 3
  - id: cfa-ethics-080
    stem: >-
      After her exam, candidate Yara Denis posts which formulas were tested. She:
    correct: Violates the Standards
    distractors:
      - Complies if she quotes no question exactly
      - Complies once the exam window has closed
      - Complies if the forum is private
    explanation: >-
      Which topics and formulas appeared is confidential exam information. Paraphrasing or waiting does not
      make disclosure acceptable.
    difficulty: 1
  - id: cfa-ethics-081
    stem: >-
      Candidate Eric Salle posts that the exam is too hard and too expensive, without mentioning its content.
      He has:
    correct: Not violated the Standards
    distractors:
      - Compromised the integrity of the exam
      - Committed professional misconduct
      - Misused the designation
    explanation: >-
      Candidates are free to express opinions about the program. The restriction concerns confidential content
      and conduct that undermines the exam.
    difficulty: 2
  - id: cfa-ethics-082
    stem: >-
      Which statement by someone registered for the Level II exam is appropriate?
    correct: I am a Level II candidate in the CFA Program
    distractors:
      - I am a CFA, Level I
      - I will be a CFA charterholder by next summer at the latest
      - I hold a partial CFA charter
    explanation: >-
      A registered candidate may state the level of candidacy. There is no partial designation, and a future
      award must not be presumed.
    difficulty: 1
  - id: cfa-ethics-083
    stem: >-
      Which claim by a charterholder violates the Standards?
    correct: My charter means that I will earn higher returns
    distractors:
      - I passed all three levels on my first attempt, as my results show
      - The program strengthened my analytical skills
      - I earned my charter five years ago
    explanation: >-
      The designation must not be linked to superior performance. A true statement about passing first time is
      a permissible fact.
    difficulty: 2
  - id: cfa-ethics-084
    stem: >-
      Bea Noel stops paying her CFA Institute dues and filing her annual conduct statement. She:
    correct: Must stop using the designation until she is reinstated
    distractors:
      - May use it because she passed all the exams
      - May use it on social media only
      - May use it while she works in finance
    explanation: >-
      The right to use the designation depends on active membership. Passing the exams does not confer it for
      life.
    difficulty: 2
  - id: cfa-ethics-085
    stem: >-
      Which statement best describes the relation between ethics and law?
    correct: Some legal conduct is unethical
    distractors:
      - All legal conduct is ethical
      - All illegal conduct is unethical
      - Law usually anticipates new ethical problems
    explanation: >-
      Law often lags practice and sets only a minimum. Legality therefore cannot establish that an act is
      ethical.
    difficulty: 1
  - id: cfa-ethics-086
    stem: >-
      An honest analyst overlooks a problem because of a large bonus and loyalty to her team. This best
      illustrates:
    correct: Situational influences
    distractors:
      - A fiduciary duty
      - The mosaic theory
      - Overconfidence in her forecasts
    explanation: >-
      Incentives and group loyalty are external pressures that can distort ethical judgment. Overconfidence is
      an internal bias about one's own abilities.
    difficulty: 2
  - id: cfa-ethics-087
    stem: >-
      In an ethical decision-making framework, the first step is to:
    correct: Identify facts, stakeholders and duties
    distractors:
      - Choose the most profitable legal option available
      - Reflect on the outcome
      - Act and then seek guidance
    explanation: >-
      A sound decision starts with understanding the situation and the duties owed. Reflection comes after
      deciding and acting.
    difficulty: 1
  - id: cfa-ethics-088
    stem: >-
      Which sanction can CFA Institute not impose on a member?
    correct: A prison sentence
    distractors:
      - Public censure
      - Suspension of membership
      - Revocation of the right to use the charter
    explanation: >-
      CFA Institute is a professional body whose sanctions concern membership and reputation. It can revoke a
      charter, but criminal penalties belong to courts.
    difficulty: 2
  - id: cfa-ethics-089
    stem: >-
      Who can claim compliance with the GIPS standards?
    correct: A firm that manages actual assets for clients
    distractors:
      - An individual portfolio manager
      - A vendor of performance software
      - A single composite within a firm
    explanation: >-
      Compliance is claimed firm-wide by an entity that manages actual assets. It cannot be claimed for one
      product or person.
    difficulty: 1
  - id: cfa-ethics-090
    stem: >-
      Under the GIPS standards, a strategy's composite must include its:
    correct: Actual fee-paying discretionary segregated accounts
    distractors:
      - Model portfolios as well as actual accounts
      - Ten largest accounts only
      - Nondiscretionary accounts
    explanation: >-
      Including all such accounts prevents cherry-picking. Nondiscretionary accounts are excluded because they
      do not reflect the manager's decisions.
    difficulty: 2
  - id: cfa-ethics-091
    stem: >-
      GIPS verification is:
    correct: Voluntary and done by an independent party
    distractors:
      - Mandatory before a firm may claim compliance
      - Done by the firm's internal auditors
      - Issued for one composite at a time
    explanation: >-
      Verification is recommended and covers firm-wide policies and procedures. A firm can claim compliance
      without it.
    difficulty: 2
  - id: cfa-ethics-092
    stem: >-
      Keeping terminated accounts in a composite's history mainly prevents:
    correct: Survivorship bias
    distractors:
      - Look-ahead bias
      - Front-running
      - Excessive portfolio turnover
    explanation: >-
      Departing clients often had poor results, so deleting them would inflate the record. Look-ahead bias
      instead uses data that were unavailable at the time.
    difficulty: 2
  - id: cfa-ethics-093
    stem: >-
      A twelve-year-old firm first claims GIPS compliance. For a composite that is as old, it must initially
      present compliant performance for at least:
    correct: Five years
    distractors:
      - One year
      - Ten years
      - Twelve years
    explanation: >-
      The initial minimum is five years, or since inception if shorter. The firm then adds a year at a time
      until it shows at least ten.
    difficulty: 3
  - id: cfa-ethics-094
    stem: >-
      A firm meets every GIPS requirement but one. It may:
    correct: Make no claim of compliance
    distractors:
      - Claim compliance except for that requirement
      - Claim compliance for its unaffected composites
      - Claim compliance if a verifier agrees
    explanation: >-
      Compliance is all or nothing. Statements of partial compliance are prohibited even when the exception is
      disclosed.
    difficulty: 2
  - id: cfa-ethics-095
    stem: >-
      For GIPS purposes, a firm is defined as:
    correct: The distinct business held out to clients
    distractors:
      - Any group of portfolios that management selects
      - Only the office where trades are executed
      - Only the accounts that have been verified
    explanation: >-
      The definition follows how the business presents itself and should be the broadest meaningful one.
      Selecting portfolios would allow cherry-picking.
    difficulty: 3
  - id: cfa-ethics-096
    stem: >-
      What most clearly distinguishes a profession from an ordinary occupation?
    correct: Specialized knowledge under a shared code of ethics
    distractors:
      - Above-average pay for its practitioners
      - A guarantee of good client outcomes
      - Exemption from government regulation
    explanation: >-
      A profession earns trust through expertise, service to others and enforced ethical standards. High pay
      is neither necessary nor sufficient.
    difficulty: 2
