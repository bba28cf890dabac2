id: chinese-idioms-history
title: Kings and Generals
translation: 历史成语故事
collection: chinese-idioms
cover: {color: coral, sprites: [chinese-emperor, chinese-general]}
stories:
  - id: jade-comes-home
    title: The Jade Comes Home
    translation: 完璧归赵
    level: medium
    source: 完璧归赵
    scenes: |
      @ chinese-palace chinese-scholar jade chinese-emperor
      The King of Qin offered fifteen cities for Zhao's famous jade. | 秦王说愿用十五座城换赵国的和氏璧。
      Lin Xiangru carried it to his palace. | 蔺相如把璧送到了秦王的宫里。
      The king passed it around happily, but said nothing about cities. | 秦王高兴地把璧传给大家看，却闭口不提城的事。
      @ chinese-palace chinese-scholar idea jade chinese-emperor
      "It has one small mark," said Lin. "Let me show you." | 蔺相如说：“璧上有个小斑点，我指给您看。”
      As soon as he had it, he stepped back to a pillar. | 璧一到手，他就退到柱子旁边。
      @ chinese-palace chinese-scholar anger jade chinese-emperor
      "You don't mean to pay! Come closer, and I'll smash it!" | “您根本不想给城！再靠近，我就把它摔碎！”
      "No, no! Look, here is the map!" cried the king. | 秦王连忙喊：“别，别！你看，地图在这儿！”
      "Then take five days to prepare a proper ceremony." | “那就请您准备五天，举行隆重的典礼。”
      @ night-forest chinese-man jade
      That night, his servant slipped home with the jade. | 当天夜里，他的随从带着璧悄悄回了赵国。
      @ chinese-palace chinese-scholar chinese-emperor anger
      "Give us the cities first, and we'll bring it back," said Lin. | 蔺相如说：“您先交出城，我们就把璧送来。”
      The king was furious, but he had to let him go. | 秦王气极了，却也只好放他回去。
  - id: general-says-sorry
    title: The General Says Sorry
    translation: 负荆请罪
    level: medium
    source: 负荆请罪
    scenes: |
      @ chinese-palace chinese-general anger chinese-scholar
      Lin Xiangru was given a higher place than General Lian Po. | 蔺相如的官位升得比廉颇将军还高。
      "I win battles, and he only talks!" growled the general. | 廉颇气呼呼地说：“我打胜仗，他只会动嘴！”
      "Just wait until I meet him." | “等我碰见他，有他好看的。”
      @ chinese-town chinese-scholar chinese-carriage chinese-man question
      Lin heard this, and kept out of his way. | 蔺相如听说后，就处处躲着他。
      He even turned his carriage into a side street. | 他甚至把马车拐进了小巷。
      "Are you afraid of him?" asked his servants. | 手下人问：“您怕他吗？”
      "I was not afraid of the King of Qin," said Lin. | 蔺相如说：“秦王我都不怕。”
      "But Qin leaves us alone because Zhao has us both." | “可秦国不敢来犯，是因为赵国有我们两个。”
      "If two tigers fight, who will guard the country?" | “两虎相斗，谁来保卫国家？”
      @ chinese-courtyard chinese-general tears sticks chinese-scholar
      When the general heard these words, he was deeply ashamed. | 廉颇听到这些话，惭愧极了。
      He tied thorny sticks to his back and knelt at Lin's door. | 他背上荆条，跪在蔺相如门前。
      "I have been a fool. Punish me." | “我太糊涂了，请责罚我吧。”
      @ chinese-courtyard chinese-general heart chinese-scholar
      Lin threw the sticks away, and they were friends for life. | 蔺相如扔掉荆条，两人成了一辈子的朋友。
  - id: mao-sui-steps-forward
    title: Mao Sui Steps Forward
    translation: 毛遂自荐
    level: medium
    source: 毛遂自荐
    scenes: |
      @ chinese-courtyard chinese-official question chinese-young-man
      Lord Pingyuan needed twenty men to go with him to Chu. | 平原君要带二十个人去楚国求救。
      He could only find nineteen. | 他挑来挑去，只挑出十九个。
      "Take me," said a man called Mao Sui. | 一个叫毛遂的人说：“带上我吧。”
      @ chinese-courtyard chinese-official needle sack chinese-young-man
      "You've been here three years, and I've never heard of you." | “你来了三年，我却从没听说过你。”
      "A sharp needle in a bag soon shows its point." | “锥子放在袋子里，尖儿马上就会露出来。”
      "You have never put me in the bag," said Mao Sui. | 毛遂说：“那是您从没把我放进袋子里。”
      @ chinese-palace chinese-official tears chinese-emperor
      In Chu, the lord asked for help from morning until noon. | 到了楚国，平原君从早上一直谈到中午。
      The king would not say yes or no. | 楚王就是不肯表态。
      @ chinese-palace chinese-young-man speech chinese-emperor surprise
      Then Mao Sui marched up the steps. | 这时，毛遂大步走上台阶。
      "Qin has burned your cities, too. Have you forgotten?" | “秦国也烧过您的城，您忘了吗？”
      "When you help us, you help yourself!" | “帮我们，就是帮您自己！”
      The king agreed to send his army. | 楚王答应出兵了。
      @ road chinese-official heart chinese-young-man
      "Your tongue is worth a million soldiers," said the lord. | 平原君说：“先生的舌头，胜过百万大军。”
  - id: battles-on-paper
    title: Battles on Paper
    translation: 纸上谈兵
    level: medium
    source: 纸上谈兵
    scenes: |
      @ chinese-room chinese-young-man books chinese-general
      Zhao Kuo had read every book about war. | 赵括读遍了所有的兵书。
      Even his father, a great general, could not beat him in talk. | 连他当大将的父亲也说不过他。
      But his father looked worried. | 父亲却很担心。
      "He makes it sound so easy, and it is not." | “他把打仗说得太容易了，其实不是这样。”
      @ chinese-palace chinese-old-woman chinese-emperor chinese-young-man
      Years later, the king asked Zhao Kuo to lead the army. | 多年后，赵王让赵括统领大军。
      "Please don't send my son," begged his mother. | 他的母亲恳求道：“请别派我儿子去。”
      The king would not listen. | 赵王不听。
      @ field chinese-young-man book chinese-soldier question
      Zhao Kuo changed all the old general's careful plans. | 赵括把老将军稳妥的部署全改了。
      When the enemy ran away, he opened his book. | 敌人一逃跑，他就翻开兵书。
      "It says here that we should chase them!" | “书上说，这时候应该追！”
      @ mountain chinese-soldier chinese-young-man surprise chinese-soldier
      But it was a trap, and the enemy closed in behind. | 可那是个圈套，敌人从后面围了上来。
      None of his books told him what to do next. | 没有一本书告诉他接下来该怎么办。
      Zhao lost its whole army, and its clever young general too. | 赵国失去了整支大军，也失去了这位能说会道的将军。
  - id: bed-of-sticks
    title: A Bed of Sticks
    translation: 卧薪尝胆
    level: medium
    source: 卧薪尝胆
    scenes: |
      @ chinese-courtyard chinese-man tears horse chinese-emperor
      King Goujian of Yue lost a war with the King of Wu. | 越王勾践被吴王打败了。
      For three years, he had to look after his enemy's horses. | 他只得给仇人养了三年马。
      At last he was allowed to go home. | 最后，他终于被放回了国。
      @ chinese-room chinese-man sticks chinese-official question
      His palace had a soft bed, but he would not use it. | 宫里有软软的床，他却不肯睡。
      He slept on a pile of hard sticks instead. | 他睡在一堆硬邦邦的柴草上。
      Before every meal, he tasted a drop of bitter gall. | 每顿饭前，他都要尝一口苦胆。
      "Why do you do this?" asked his ministers. | 大臣们问：“您这是何苦呢？”
      "If I get comfortable, I will forget." | “日子一舒服，我就会忘记。”
      @ rice-field chinese-man wheat chinese-farmer chinese-woman
      He worked in the fields with his people. | 他和百姓一起下田种地。
      His queen wove her own cloth. | 王后也亲手织布。
      Year by year, the barns filled and the children grew strong. | 一年又一年，粮仓满了，孩子们也长壮了。
      @ chinese-palace chinese-man flag chinese-soldier sparkles
      After nearly twenty years, little Yue was ready. | 将近二十年后，小小的越国准备好了。
      This time, it was Wu that lost. | 这一次，打败仗的是吴国。
  - id: three-days-march-back
    title: Three Days' March Back
    translation: 退避三舍
    level: medium
    source: 退避三舍
    scenes: |
      @ chinese-palace chinese-young-man feast chinese-emperor
      Prince Chong'er had been driven out of his own country. | 晋国公子重耳被赶出了自己的国家。
      The King of Chu gave him food and a home. | 楚王给他饭吃，给他地方住。
      "If you ever rule Jin, how will you thank me?" | “要是你将来做了晋国国君，怎么报答我？”
      @ chinese-palace chinese-young-man idea chinese-emperor question
      "You already have jade and silk," said the prince. | 重耳说：“美玉和丝绸，您都有了。”
      "But suppose our armies ever meet." | “万一我们两国的军队相遇。”
      "Then I will go back three days' march." | “我就后退三天的路程。”
      @ field chinese-young-man flag chinese-general anger
      Years later, he did rule Jin, and the armies did meet. | 多年后，他真的做了国君，两军也真的相遇了。
      "Go back," he ordered. | 他下令：“后退。”
      "Run away? Why?" cried his men. | 将士们叫道：“逃跑？为什么？”
      "Because I gave my word." | “因为我答应过。”
      @ mountain chinese-young-man chinese-soldier chinese-general surprise
      They marched back for one day, two days, three. | 他们退了一天、两天、三天。
      The proud general of Chu thought they were afraid, and rushed on. | 骄傲的楚将以为他们害怕，一路猛追。
      Then Jin's army turned round. | 这时，晋军转过身来。
      They had kept their promise, and they won the battle, too. | 他们守住了诺言，也打赢了这一仗。
  - id: tian-jis-horse-race
    title: Tian Ji's Horse Race
    translation: 田忌赛马
    level: medium
    source: 田忌赛马
    scenes: |
      @ meadow chinese-general tears horse chinese-emperor
      General Tian Ji often raced horses with the king. | 田忌将军常和齐王赛马。
      Each had a fast horse, a middle horse and a slow one. | 两人各有上等、中等、下等三匹马。
      But each of the king's was a little faster. | 可齐王的每一匹都要快一点儿。
      So Tian Ji always lost all three races. | 所以田忌总是三场全输。
      @ meadow chinese-general question chinese-scholar idea
      "Race again, and you will win," said his friend Sun Bin. | 他的朋友孙膑说：“再赛一次，你准能赢。”
      "With new horses?" | “换几匹马吗？”
      "With the same ones." | “还是这几匹。”
      @ field white-horse finish-flag horse
      First, Sun Bin sent the slow horse against the king's best. | 第一场，孙膑用下等马对齐王的上等马。
      It lost by a long way, and the king laughed. | 输了一大截，齐王哈哈大笑。
      Next, their best horse raced the king's middle one, and won. | 第二场，用上等马对齐王的中等马，赢了。
      Last, their middle horse beat the king's slow one. | 第三场，中等马又赢了齐王的下等马。
      @ meadow chinese-general chinese-scholar chinese-emperor surprise
      "Two to one! What did you change?" asked the king. | 齐王问：“二比一！你们换了什么？”
      "Only the order," said Sun Bin. | 孙膑说：“只换了出场的顺序。”
  - id: little-gate
    title: The Little Gate
    translation: 晏子使楚
    level: medium
    source: 晏子使楚
    scenes: |
      @ chinese-town chinese-official door chinese-soldier
      Yanzi of Qi was very short and very clever. | 齐国的晏子个子很矮，人却很聪明。
      When he visited Chu, the king wanted to make fun of him. | 他出使楚国，楚王想取笑他。
      The guards shut the city gate and showed him a little hole. | 卫兵关上城门，指着旁边的一个小洞。
      @ chinese-town chinese-official idea dog chinese-soldier
      "That is a door for dogs," said Yanzi. | 晏子说：“这是狗洞。”
      "Have I come to a country of dogs?" | “难道我来的是狗国吗？”
      The big gate opened very quickly. | 大门很快就打开了。
      @ chinese-palace chinese-official chinese-emperor
      "Are there no people in Qi?" asked the king. | 楚王问：“齐国没有人了吗？”
      "So many that their sleeves can hide the sun." | “人多得举起袖子就能遮住太阳。”
      "Then why did they send someone like you?" | “那怎么派你这样的人来？”
      "We have a rule," said Yanzi politely. | 晏子客客气气地说：“我们有个规矩。”
      "The best men visit the best kings." | “最能干的人，去见最贤明的国君。”
      "I am the most useless, so they sent me here." | “我最没用，就被派到这儿来了。”
      @ chinese-palace chinese-official chinese-emperor dizzy
      The king had to laugh, though he did not enjoy it. | 楚王只好赔着笑，心里却不是滋味。
  - id: sweet-oranges-bitter-oranges
    title: Sweet Oranges, Bitter Oranges
    translation: 南橘北枳
    level: medium
    source: 南橘北枳
    scenes: |
      @ chinese-palace chinese-official feast chinese-emperor
      The King of Chu was having dinner with Yanzi of Qi. | 楚王正在请齐国的晏子吃饭。
      He had planned a trick to shame his guest. | 他早就想好了一个让客人难堪的主意。
      @ chinese-palace chinese-emperor chinese-soldier chinese-man tears
      Two guards led a man past the table. | 两个卫兵押着一个人从桌前走过。
      "What has he done?" asked the king loudly. | 楚王大声问：“他犯了什么罪？”
      "He is a thief, and he comes from Qi." | “他是个小偷，是齐国人。”
      "Dear me! Are all your people thieves?" | “哎呀！你们齐国人都爱偷东西吗？”
      @ garden chinese-official orange tree chinese-emperor
      Yanzi stood up and picked an orange from the dish. | 晏子站起来，从盘里拿起一个橘子。
      "South of the river, these grow big and sweet." | “橘树长在淮河以南，果子又大又甜。”
      "Plant them in the north, and they are small and bitter." | “种到淮河以北，就又小又苦。”
      "That is because the soil is different." | “这是因为水土不同。”
      "This man never stole in Qi, but he steals in Chu." | “这个人在齐国不偷，到了楚国却偷。”
      "Could it be something in your soil?" | “莫非是楚国的水土有问题？”
      @ chinese-palace chinese-official chinese-emperor surprise
      "I tried to tease you," sighed the king, "and teased myself." | 楚王叹道：“我想取笑你，反倒自讨没趣。”
  - id: friend-who-understood
    title: The Friend Who Understood
    translation: 管鲍之交
    level: medium
    source: 管鲍之交
    scenes: |
      @ chinese-town chinese-scholar coin chinese-merchant
      Guan Zhong and Bao Shuya ran a small business together. | 管仲和鲍叔牙合伙做小生意。
      Guan always took more than half the money. | 分钱时，管仲总是多拿。
      "He is greedy!" people said. | 人们说：“他太贪心！”
      "No, his family is poor," said Bao. | 鲍叔牙说：“不，是他家里穷。”
      @ field chinese-scholar chinese-soldier anger chinese-merchant
      In battle, Guan was the first to run. | 打仗时，管仲总是第一个跑。
      "He is a coward!" people said. | 人们说：“他是胆小鬼！”
      "No, his old mother has nobody else," said Bao. | 鲍叔牙说：“不，是他的老母亲只有他可以依靠。”
      @ chinese-palace chinese-merchant chinese-emperor anger
      Later, the new duke asked Bao to be chief minister. | 后来，齐桓公要请鲍叔牙做相国。
      "Choose Guan Zhong. He is better than I am." | “用管仲吧，他比我强。”
      "That man once shot an arrow at me!" | “那个人射过我一箭！”
      "He was true to his master, and he'll be true to you." | “那时他忠于自己的主人，今后也会忠于您。”
      @ chinese-palace chinese-scholar heart chinese-merchant chinese-emperor
      The duke agreed, and Guan made Qi the strongest state of all. | 桓公答应了，管仲使齐国成了最强的国家。
      "My parents gave me life," Guan often said. | 管仲常说：“生我的是父母。”
      "But the one who understands me is Bao." | “懂我的是鲍叔牙。”
  - id: bark-and-crow
    title: A Bark and a Crow
    translation: 鸡鸣狗盗
    level: medium
    source: 鸡鸣狗盗
    scenes: |
      @ chinese-courtyard chinese-official chinese-man chinese-young-man
      Lord Mengchang welcomed anyone who had a skill. | 不管谁有一技之长，孟尝君都欢迎。
      One guest could bark, and another could crow. | 有个门客会学狗叫，还有一个会学鸡叫。
      "What use are they?" laughed the others. | 别人都笑：“这有什么用？”
      @ chinese-palace chinese-official tears chinese-princess coat
      Then the King of Qin locked the lord up. | 后来，秦王把孟尝君扣押了起来。
      The king's lady would help, but only for a white fur coat. | 秦王的妃子肯帮忙，但要一件白狐皮袍。
      And the only one was in the king's own storeroom. | 可仅有的一件，就在秦王的库房里。
      @ night-courtyard chinese-man coat chinese-soldier zzz
      That night, something scratched and barked at the storeroom. | 那天夜里，库房外有东西又抓又叫。
      "Just a dog," yawned the guard, and the coat was gone. | 守卫打着哈欠说：“是条狗。”皮袍就这样不见了。
      @ night-courtyard chinese-official wall chinese-young-man music
      Set free, they raced to the border, with soldiers behind them. | 他们被放出来，直奔边关，后面追兵紧跟。
      But the gate never opened until the roosters crowed. | 可是关口的大门要等鸡叫才开。
      The second guest took a breath and crowed. | 第二个门客吸了口气，学起鸡叫。
      @ road chinese-official rooster music chinese-young-man
      Every rooster in town joined in, and the gate swung open. | 全城的公鸡都跟着叫起来，大门打开了。
  - id: three-holes-for-rabbit
    title: Three Holes for a Rabbit
    translation: 狡兔三窟
    level: medium
    source: 狡兔三窟
    scenes: |
      @ rice-field chinese-scholar fire chinese-farmer heart
      Lord Mengchang sent Feng Xuan to collect debts in Xue. | 孟尝君派冯谖到薛地去收债。
      "Buy me something that I haven't got," he said. | 他说：“顺便买点儿我家缺的东西。”
      Feng saw how poor the people were, and burned the bills. | 冯谖见百姓很穷，就把借据全烧了。
      @ chinese-room chinese-scholar chinese-official anger
      "I have bought you their love," he reported. | 他回来说：“我给您买了人心。”
      The lord was not pleased. | 孟尝君很不高兴。
      @ rice-field chinese-official surprise chinese-farmer chinese-woman
      A year later, he lost his job and went to Xue. | 一年后，他丢了官，只好去薛地。
      Old and young came out for miles to welcome him. | 百姓扶老携幼，走出很远来迎接他。
      "Now I see what you bought!" he said. | 他说：“我今天才看见你买的东西！”
      @ meadow chinese-scholar rabbit hole chinese-official
      "A clever rabbit has three holes, and this is only one." | “聪明的兔子有三个洞，这才只是一个。”
      So Feng told another king how wise his lord was. | 冯谖又去向魏王夸孟尝君有多能干。
      Afraid of losing him, his own king called him back. | 齐王怕失去他，赶紧把他请了回去。
      @ chinese-courtyard chinese-scholar temple chinese-official zzz
      Last, Feng had the royal temple built in Xue, keeping it safe. | 最后，冯谖让齐王把宗庙建在薛地，薛地就安全了。
      "Three holes," he said. "Now you can sleep well." | 他说：“三个洞都有了，您可以高枕无忧了。”
  - id: wait-for-third-drum
    title: Wait for the Third Drum
    translation: 一鼓作气
    level: medium
    source: 一鼓作气
    scenes: |
      @ field chinese-emperor chinese-scholar drum chinese-soldier
      The big army of Qi faced the small army of Lu. | 强大的齐军和弱小的鲁军摆开了阵势。
      Boom, boom, went the drums of Qi. | 咚，咚，齐军擂响了战鼓。
      "Beat our drums!" cried the Duke of Lu. | 鲁庄公喊：“快击鼓！”
      "Not yet," said Cao Gui. | 曹刿说：“还不到时候。”
      @ field chinese-soldier question drum chinese-general
      The men of Qi shouted and waved, but nobody came. | 齐军又喊又叫，却没有人应战。
      They beat their drums a second time. | 他们第二次擂鼓。
      "Not yet," said Cao Gui. | 曹刿说：“还不到时候。”
      By the third time, they were leaning on their spears. | 到了第三次，齐军已经懒洋洋地拄着长矛了。
      @ field chinese-scholar drum flag chinese-soldier
      "Now!" said Cao Gui. | 曹刿说：“可以了！”
      The men of Lu rushed out like a flood, and won. | 鲁军像洪水一样冲出去，打赢了。
      @ road chinese-emperor question chinese-scholar
      "Why did we wait?" asked the duke afterwards. | 事后，庄公问：“我们为什么要等？”
      "The first drum fills a soldier with courage." | “第一通鼓，士兵勇气十足。”
      "At the second it fades, and at the third it's gone." | “第二通就弱了，第三通就没了。”
      "Their third drum was our first." | “他们的第三通，正是我们的第一通。”
  - id: long-way-to-save-zhao
    title: The Long Way to Save Zhao
    translation: 围魏救赵
    level: medium
    source: 围魏救赵
    scenes: |
      @ chinese-town chinese-soldier wall chinese-man tears
      The army of Wei had surrounded the capital of Zhao. | 魏国的军队包围了赵国的都城。
      Zhao begged its neighbour, Qi, for help. | 赵国向邻国齐国求救。
      @ road chinese-general horse chinese-scholar
      "We'll march straight to Zhao!" said General Tian Ji. | 田忌将军说：“我们直奔赵国！”
      "Do you undo a knot by hitting it?" asked Sun Bin. | 孙膑问：“解乱绳子，能用拳头砸吗？”
      "All of Wei's best soldiers are in Zhao." | “魏国的精兵全在赵国。”
      "So who is looking after Wei?" | “那么，谁在守魏国呢？”
      @ road chinese-general idea flag chinese-scholar
      Tian Ji smiled, and turned his army towards Wei's own capital. | 田忌笑了，掉头向魏国的都城进军。
      When the soldiers of Wei heard, they dropped everything. | 魏军听到消息，什么也顾不上了。
      They ran home day and night without resting. | 他们日夜不停地往回赶。
      @ mountain chinese-soldier dizzy chinese-general chinese-scholar
      The men of Qi were waiting by the road, fresh and rested. | 齐军早已养足精神，等在半路上。
      The tired army had no chance. | 疲惫的魏军根本不是对手。
      So Zhao was saved by an army that never went there. | 就这样，一支没到过赵国的军队救了赵国。
  - id: lips-and-teeth
    title: Lips and Teeth
    translation: 唇亡齿寒
    level: medium
    source: 唇亡齿寒
    scenes: |
      @ chinese-palace chinese-emperor heart jade horse
      Yu and Guo were two small states, side by side. | 虞国和虢国是两个紧挨着的小国。
      Big Jin sent the Duke of Yu fine horses and jade. | 强大的晋国给虞公送来了骏马和美玉。
      "We only want to borrow your road, to attack Guo." | “我们只想借条路，去攻打虢国。”
      @ chinese-palace chinese-emperor jade chinese-old-man surprise
      "Say no!" begged his old minister. | 老臣宫之奇恳求道：“千万别答应！”
      "Guo and Yu are like lips and teeth." | “虢国和虞国，就像嘴唇和牙齿。”
      "When the lips are gone, the teeth get cold." | “嘴唇没了，牙齿就要受冻。”
      But the duke was busy patting his new horses. | 可虞公只顾抚摸他的新马。
      "Such kind friends would never hurt me," he said. | 他说：“这么好的朋友，不会害我的。”
      @ road chinese-old-man tears chinese-soldier flag
      The old man took his family and left. | 老臣带着全家离开了。
      Jin's army marched through and took Guo. | 晋军穿过虞国，灭了虢国。
      On the way home, it took Yu as well. | 回来的路上，顺便把虞国也灭了。
      @ chinese-palace chinese-general jade horse
      Jin's general collected the jade and the horses. | 晋国的大将取回了美玉和骏马。
      "Just as we left them, only the horses are a bit older." | “都还是老样子，只是马又长了几岁。”
  - id: calling-deer-horse
    title: Calling a Deer a Horse
    translation: 指鹿为马
    level: medium
    source: 指鹿为马
    scenes: |
      @ chinese-palace chinese-official deer chinese-emperor
      Zhao Gao was a minister who wanted all the power. | 丞相赵高想独揽大权。
      First he needed to know who would stand against him. | 他得先弄清楚，谁会反对他。
      So he led a deer into the palace. | 于是他把一头鹿牵进了宫里。
      "I have brought you a fine horse," he told the emperor. | 他对皇帝说：“我给您带来一匹好马。”
      @ chinese-palace chinese-official deer chinese-emperor question
      The young emperor laughed. | 年轻的皇帝笑了。
      "You are joking! Horses don't have horns." | “你说笑吧！马可不长角。”
      "Then let us ask the others," said Zhao Gao coldly. | 赵高冷冷地说：“那就问问大家吧。”
      @ chinese-palace chinese-merchant deer chinese-scholar chinese-official
      Some of the officials looked at their shoes. | 有的大臣低头看着鞋子。
      Some said, "What a lovely horse!" | 有的说：“多好的马呀！”
      Only a few said, "That is a deer." | 只有几个人说：“那是鹿。”
      Zhao Gao remembered their names, and soon they were gone. | 赵高记下了他们的名字，不久就把他们除掉了。
      @ chinese-palace chinese-emperor tears deer
      After that, nobody told the emperor the truth about anything. | 从此，再也没有人对皇帝说真话。
      Before long, the great empire of Qin fell. | 没过多久，强大的秦朝就灭亡了。
  - id: thousand-gold-coins-for-meal
    title: A Thousand Gold Coins for a Meal
    translation: 一饭千金
    level: medium
    source: 一饭千金
    scenes: |
      @ river chinese-young-man tears fish chinese-old-woman
      Young Han Xin was so poor that he fished for his meals. | 韩信年轻时很穷，靠钓鱼填肚子。
      Often he caught nothing all day. | 他常常一整天也钓不到一条。
      An old woman was washing cloth nearby. | 一位老婆婆在旁边漂洗丝絮。
      @ river chinese-young-man rice chinese-old-woman
      She saw his thin face and gave him half her lunch. | 她见他面黄肌瘦，就分给他一半午饭。
      She did the same the next day, and for many weeks. | 第二天也是这样，一连好几十天。
      "One day I will pay you back," he said. | 韩信说：“将来我一定报答您。”
      "Pay me? You can't even feed yourself!" she snapped. | 老婆婆生气地说：“报答我？你连自己都养不活！”
      "Go and make something of your life." | “快去干点儿正事吧。”
      @ field chinese-general horse flag
      Han Xin joined the army and became its greatest general. | 韩信投了军，成了最了不起的大将。
      In the end, he was made a king. | 最后，他被封了王。
      @ river chinese-general gold chinese-old-woman surprise
      He went home and found her, still washing by the river. | 他回到家乡，找到了还在河边漂洗的老婆婆。
      He set a thousand gold coins before her. | 他把千金放在她面前。
      "I have come to pay for my lunch," he said. | 他说：“我来付饭钱了。”
  - id: proud-king-of-yelang
    title: The Proud King of Yelang
    translation: 夜郎自大
    level: medium
    source: 夜郎自大
    scenes: |
      @ mountain chinese-emperor chinese-man
      Yelang was a little kingdom hidden among high mountains. | 夜郎是藏在大山里的一个小国。
      Its king had never been anywhere else. | 国王从没去过别的地方。
      "Is any mountain higher than that one?" he would ask. | 他常问：“还有比那座更高的山吗？”
      "None, Your Majesty," said his men. | 手下说：“没有了，大王。”
      @ river chinese-emperor sparkles chinese-man
      "Is any river longer than this one?" | “还有比这条更长的河吗？”
      "None, Your Majesty." | “没有了，大王。”
      @ rice-field chinese-emperor chinese-official horse
      One day, a messenger arrived from the great Han empire. | 一天，汉朝的使者来了。
      He had ridden for months just to cross his own country. | 他光是走出自己的国家，就骑了几个月的马。
      The king showed him all of Yelang before dinner. | 国王没到吃晚饭，就带他把夜郎看完了。
      "Now tell me," he said proudly. | 国王得意地说：“你说说看。”
      "Which is bigger, your Han or my Yelang?" | “你们汉朝和我的夜郎，哪个大？”
      @ rice-field chinese-emperor chinese-official surprise
      The messenger nearly dropped his cup. | 使者差点儿把杯子掉在地上。
      Han had dozens of provinces, and Yelang would fit inside one. | 汉朝有几十个郡，一个郡就装得下夜郎。
  - id: six-foot-lane
    title: Six-Foot Lane
    translation: 六尺巷
    level: medium
    source: 六尺巷
    scenes: |
      @ chinese-courtyard chinese-man anger wall chinese-merchant
      The Zhang family and the Wu family lived side by side. | 张家和吴家是邻居。
      The Wu family wanted a wall on the strip between them. | 吴家想在两家之间的空地上砌墙。
      "That land is ours!" said the Zhang family. | 张家说：“那块地是我们的！”
      They quarrelled for weeks. | 两家吵了好几个星期。
      @ chinese-room chinese-official letter brush
      The Zhang family wrote to Zhang Ying, a great minister in Beijing. | 张家给在北京做大官的张英写了信。
      "He will teach them a lesson," they said. | 他们说：“他会给吴家一点儿颜色看看。”
      @ chinese-courtyard chinese-man surprise letter chinese-woman
      His answer was a short poem. | 回信是一首短诗。
      "A letter from so far, and all about a wall?" | “千里修书只为墙。”
      "Why not give them three feet of ground?" | “让他三尺又何妨？”
      "The Great Wall is still standing today." | “万里长城今犹在。”
      "But where is the emperor who built it?" | “不见当年秦始皇。”
      @ chinese-town chinese-man heart wall chinese-merchant
      The Zhang family went red, and moved back three feet. | 张家人红了脸，往后让了三尺。
      The Wu family saw this, and moved back three feet too. | 吴家看见了，也往后让了三尺。
      You can still walk down the lane that they left. | 他们让出的那条巷子，今天还能走呢。
  - id: su-wu-and-his-sheep
    title: Su Wu and His Sheep
    translation: 苏武牧羊
    level: medium
    source: 苏武牧羊
    scenes: |
      @ desert chinese-official flag chinese-general anger
      Su Wu was sent north as the messenger of Han. | 苏武作为汉朝的使者出使北方。
      But the chief there would not let him go home. | 可是匈奴的单于不放他回去。
      "Serve me, and you will be rich," said the chief. | 单于说：“归顺我，你就能享尽富贵。”
      "I serve my own country," said Su Wu. | 苏武说：“我只效忠自己的国家。”
      @ snow chinese-official flag sheep ram
      So he was sent to keep sheep beside a frozen lake. | 于是他被送到冰冷的北海边放羊。
      He ate grass seeds and slept among the sheep for warmth. | 他吃草籽充饥，挤在羊群里取暖。
      Day and night, he held his messenger's staff. | 他日日夜夜握着那根使节的节杖。
      Nineteen winters passed, and his hair turned white. | 十九个冬天过去了，他的头发全白了。
      @ desert chinese-scholar wild-goose chinese-general surprise
      When new messengers came, the chief said Su Wu was dead. | 汉朝又派来使者，单于却说苏武死了。
      "Strange! A wild goose has brought us his letter," they said. | 使者说：“怪了！大雁刚给我们捎来了他的信。”
      It was a trick, but the chief believed it. | 这是个计策，单于却信了。
      @ chinese-town chinese-old-man flag chinese-woman heart
      The whole city came out to welcome Su Wu home. | 全城的人都出来迎接苏武回家。
      The old staff was still in his hand. | 那根旧节杖还握在他手里。
  - id: arrow-in-rock
    title: The Arrow in the Rock
    translation: 李广射石
    level: medium
    source: 李广射石
    scenes: |
      @ night-forest chinese-general horse chinese-soldier
      General Li Guang was riding home through the woods at dusk. | 黄昏时，李广将军骑马穿过树林回营。
      People said there were tigers in those hills. | 人们都说那一带山里有老虎。
      @ night-forest chinese-general surprise bow rock
      Suddenly the wind parted the long grass. | 忽然，一阵风吹开了深草。
      Something big was lying there, ready to jump! | 有个大家伙伏在那里，像要扑过来！
      He pulled his bow with all his strength and shot. | 他用尽全身力气，拉弓就射。
      The shape did not move again. | 那个黑影一动也不动了。
      @ forest chinese-soldier surprise rock
      In the morning, his men went to fetch the tiger. | 第二天早上，士兵们去抬老虎。
      "General, come and look! It's a rock!" | “将军，快来看！是块石头！”
      The arrow had gone in right up to its feathers. | 箭深深地扎了进去，只露出箭羽。
      Nobody could pull it out. | 谁也拔不出来。
      @ forest chinese-general question bow rock
      Li Guang was as surprised as they were. | 李广自己也大吃一惊。
      He stepped back and shot again, and again. | 他退后几步，又射了一箭，再射一箭。
      But now he knew it was stone, and every arrow bounced off. | 可现在他知道那是石头，箭就全弹开了。
  - id: belt-for-city-wall
    title: A Belt for a City Wall
    translation: 墨子救宋
    level: medium
    source: 墨子救宋
    scenes: |
      @ chinese-palace chinese-man ladder chinese-emperor
      Lu Ban{b aa1 n} built tall ladders for the King of Chu. | 鲁班给楚王造了高高的云梯。
      The king planned to use them against little Song. | 楚王打算用它去攻打小小的宋国。
      @ road chinese-scholar shoe
      Mozi heard, and walked ten days and nights to stop him. | 墨子听说了，走了十天十夜去劝阻。
      @ chinese-palace chinese-scholar table chinese-man
      "Let us try the war here first," he said. | 他说：“我们先在这里演练一下吧。”
      He took off his belt and laid it down as a wall. | 他解下腰带，围起来当城墙。
      Bits of wood were the ladders and soldiers. | 又用小木片当云梯和士兵。
      Nine times Lu Ban{b aa1 n} attacked, and nine times Mozi stopped him. | 鲁班攻了九次，墨子挡住了九次。
      @ chinese-palace chinese-scholar chinese-man anger chinese-emperor
      "I know one more way, but I won't say it." | “我还有一个办法，可我不说。”
      "I know it too," said Mozi. "You could get rid of me." | 墨子说：“我也知道，你想除掉我。”
      "But three hundred of my students are on Song's walls already." | “可我的三百个学生已经守在宋国城头了。”
      "And they know all that I know." | “我会的，他们都会。”
      @ chinese-palace chinese-scholar chinese-emperor thought
      The king looked at the belt for a long time. | 楚王盯着那条腰带看了很久。
      "Very well," he said. "There will be no war." | 他说：“好吧，不打了。”
  - id: fires-for-smile
    title: Fires for a Smile
    translation: 烽火戏诸侯
    level: medium
    source: 烽火戏诸侯
    scenes: |
      @ chinese-palace chinese-emperor question chinese-princess
      King You{y ow1} had a beautiful queen who never smiled. | 周幽王有个美丽的王后，却从来不笑。
      He tried music, dancers and jokes, but nothing worked. | 音乐、舞蹈、笑话，他都试过了，全不管用。
      @ mountain chinese-emperor idea tower fire
      On the hills stood towers with great piles of wood. | 山上有一座座烽火台，堆满了柴草。
      If enemies came, their fires would call the lords to help. | 敌人一来，点起烽火，诸侯就会赶来救援。
      "Light them," said the king. | 幽王说：“点火。”
      @ chinese-palace chinese-general surprise chinese-emperor chinese-princess
      The lords rode all night and arrived covered in mud. | 诸侯们连夜赶来，满身是泥。
      "Where is the enemy?" they panted. | 他们喘着气问：“敌人在哪儿？”
      "There isn't one. You can go home!" | “没有敌人，你们回去吧！”
      They looked so silly that the queen laughed at last. | 他们的样子太狼狈，王后终于笑了。
      The delighted king played the trick again and again. | 幽王高兴极了，一次又一次地这样做。
      @ night-sky chinese-emperor tears tower fire
      Then one night, a real enemy came. | 后来的一天夜里，敌人真的来了。
      The fires burned on every hill. | 每座山头都燃起了烽火。
      The lords saw them, and went back to bed. | 诸侯们看了看，又回去睡觉了。
      That was the end of King You{y ow1} and his city. | 幽王和他的都城就这样完了。
  - id: dinner-in-two-years
    title: Dinner in Two Years
    translation: 鸡黍之约
    level: medium
    source: 鸡黍之约
    scenes: |
      @ road chinese-scholar sack chinese-young-man
      Fan Shi and Zhang Shao were best friends at school. | 范式和张劭是太学里最要好的朋友。
      When they finished, their homes were a thousand miles apart. | 学成以后，两人的家却相隔千里。
      "In two years, on this day, I'll visit you," said Fan. | 范式说：“两年后的今天，我去看你。”
      @ chinese-courtyard chinese-young-man hen chinese-old-woman question
      Two years went by without a single letter. | 两年过去了，一封信也没有。
      On the day, Zhang asked his mother for chicken and millet. | 到了那天，张劭请母亲准备鸡和黄米饭。
      "For a promise made two years ago, so far away?" | “两年前的话，又隔得那么远，你还当真？”
      "He will come," said Zhang. | 张劭说：“他一定会来。”
      @ chinese-courtyard chinese-young-man door sun
      He swept the path and stood at the gate. | 他扫净小路，站在门口。
      Noon passed, and the shadows grew long. | 中午过去了，影子越拉越长。
      His mother shook her head and covered the dishes. | 母亲摇摇头，把饭菜盖上了。
      @ chinese-courtyard chinese-young-man heart feast chinese-scholar
      Then a dusty figure came hurrying up the road. | 这时，一个满身尘土的人匆匆走来。
      "I hope I'm not late," said Fan. | 范式说：“我没来晚吧？”
      "Not at all. Dinner is just ready." | “一点儿也不晚，饭刚做好。”
  - id: drivers-wife
    title: The Driver's Wife
    translation: 晏子之御
    level: medium
    source: 晏子之御
    scenes: |
      @ chinese-town chinese-man sparkles horse chinese-carriage
      Yanzi, the chief minister, had a very tall driver. | 相国晏子有个高高大大的车夫。
      He cracked his whip and held his nose in the air. | 他甩着鞭子，鼻孔朝天。
      "Make way! Make way!" he shouted. | 他大声吆喝：“让开！让开！”
      @ chinese-town chinese-woman door chinese-man chinese-official
      One day, his wife watched through a crack in the door. | 一天，他的妻子从门缝里看见了。
      @ chinese-room chinese-woman sack chinese-man surprise
      That evening, he found her packing her things. | 晚上回到家，他发现妻子在收拾东西。
      "Where are you going? What have I done?" | “你要去哪儿？我做错什么了？”
      "Yanzi is a small man who runs a whole country." | “晏子个子那么矮，却治理着整个国家。”
      "Yet he sits there quietly, as if he were nobody." | “可他安安静静地坐着，一点儿架子也没有。”
      "You only drive his horses, and look at you!" | “你不过给他赶车，瞧你那神气样！”
      @ chinese-town chinese-man horse chinese-official question
      From then on, the driver was gentle and polite to everyone. | 从那以后，车夫对谁都谦和有礼。
      Yanzi noticed the change and asked the reason. | 晏子发现他变了，就问是为什么。
      @ chinese-palace chinese-man chinese-woman heart chinese-official
      "A man who can listen like that is rare," he said. | 晏子说：“这样听得进劝的人很难得。”
      And he made the driver an official. | 他推荐车夫做了官。
