id: arabian-nights-and-wit
title: The Arabian Nights
translation: 一千零一夜
collection: wit
cover: {color: purple, sprites: [genie, lamp]}
stories:
  - id: scheherazade
    title: Scheherazade
    translation: 山鲁佐德
    level: medium
    source: Arabian Nights, The Story of Shahrazad
    scenes: |
      @ palace-hall arab-king anger arab-old-man
      There was once a king who trusted nobody. | 从前有个国王，他谁也不相信。
      No queen lasted more than one day in his palace. | 没有哪位王后能在他的宫里待过一天。
      "Let me be his queen," said Scheherazade. "I have a plan." | 山鲁佐德说：“让我去做他的王后吧，我有办法。”
      @ night-cottage arab-woman speech arab-king arab-girl
      That night, her little sister asked her for a story. | 那天夜里，妹妹请她讲个故事。
      The king pretended not to listen, but he did. | 国王假装不听，其实一直在听。
      At the most exciting moment, the sun came up. | 正讲到最精彩的地方，天亮了。
      Scheherazade stopped. | 山鲁佐德停住了。
      @ palace-hall arab-woman arab-king question
      "What happened next?" cried the king. | 国王叫道：“后来呢？”
      "I could tell you tonight, if I am still here." | “如果今晚我还在，就讲给您听。”
      @ night-sky arab-woman arab-king genie ship
      The next night, she finished it and began another. | 第二夜，她讲完这个故事，又开始讲下一个。
      She went on for a thousand and one nights. | 她一连讲了一千零一夜。
      Little by little, her stories softened his hard heart. | 她的故事一点一点软化了国王的铁石心肠。
      @ palace-hall arab-woman arab-king heart
      "I have no more," she said at last. | 最后她说：“我的故事讲完了。”
      "Then stay," said the king, "and tell them all again." | 国王说：“那就留下来，从头再讲一遍吧。”
  - id: aladdin-and-lamp
    title: Aladdin and the Lamp
    translation: 阿拉丁和神灯
    level: long
    source: ATU 561
    scenes: |
      @ desert-town arab-boy wizard
      Aladdin was a poor boy who lived with his mother. | 阿拉丁是个穷孩子，和妈妈相依为命。
      One day a stranger came and said, "I am your uncle. Come with me." | 一天，来了个陌生人，说：“我是你叔叔，跟我来。”
      He was really a magician, and he led Aladdin to a secret cave. | 他其实是个魔法师，把阿拉丁带到了一个秘密山洞前。
      @ cave arab-boy lamp wizard anger
      "Wear this ring, go down and bring me the old lamp," he said. | 他说：“戴上这枚戒指，下去把那盏旧灯拿给我。”
      Aladdin found it, but he would not hand it up until he was out. | 阿拉丁找到了灯，可他要先出洞，才肯交出来。
      The angry magician shut him in the dark. | 魔法师一气之下，把他关在了漆黑的山洞里。
      @ cave arab-boy surprise ring genie
      Aladdin rubbed his cold hands, and by chance he rubbed the ring. | 阿拉丁搓着冰冷的手，无意中擦到了戒指。
      A spirit appeared and carried him home. | 一个精灵出现了，把他送回了家。
      @ cottage arab-boy lamp genie
      When his mother began to clean the lamp, out came a far greater genie. | 妈妈刚一擦那盏灯，就冒出来一个更厉害的灯神。
      "What is your wish?" he thundered. | 灯神声如响雷：“您有什么吩咐？”
      "Dinner, please," said Aladdin. | 阿拉丁说：“请给我们一顿晚饭吧。”
      @ indian-palace arab-man heart arab-woman
      In time he had a palace too, and he married the princess. | 后来他还有了一座宫殿，并且娶了公主。
      @ desert-town arab-woman lamp wizard
      But one day the magician came back, calling, "New lamps for old!" | 可是有一天，魔法师回来了，一路吆喝：“旧灯换新灯！”
      The princess did not know the secret, and she gave him the lamp. | 公主不知道灯的秘密，就把灯给了他。
      At once the palace flew far away, with her inside it. | 宫殿立刻带着她飞到了远方。
      @ palace-hall arab-man arab-woman wizard zzz
      Aladdin still had the ring, and it took him to her window. | 阿拉丁还有戒指，戒指把他送到了公主的窗前。
      That night she put sleeping powder in the magician's cup. | 那天晚上，公主在魔法师的杯子里放了瞌睡药粉。
      As soon as he was snoring, Aladdin took back the lamp. | 魔法师一打起呼噜，阿拉丁就拿回了神灯。
      @ indian-palace arab-man arab-woman lamp genie
      "Take us home," he said, "and leave him here." | 他说：“送我们回家，把他留在这儿。”
      After that, they never threw away anything old without asking first. | 从那以后，他们扔旧东西之前总要先问一问。
  - id: ali-baba-and-forty-thieves
    title: Ali Baba and the Forty Thieves
    translation: 阿里巴巴和四十大盗
    level: long
    source: ATU 954
    scenes: |
      @ forest arab-man donkey tree
      Ali Baba was cutting wood when he heard horses, and he climbed a tree. | 阿里巴巴正在砍柴，听见马蹄声，就爬上了树。
      Forty thieves stopped in front of a great rock. | 四十个强盗在一块巨石前停了下来。
      @ mountain thief thief rock
      "Open, Sesame!" called their captain, and a door opened in the stone. | 强盗头子喊：“芝麻，开门！”石头上就开了一道门。
      @ cave arab-man surprise gold chest
      When they had gone, Ali Baba tried the words himself. | 等他们走了，阿里巴巴也试着喊了一声。
      The cave was full of gold, and he took a few bags home. | 洞里堆满了金子，他装了几袋回家。
      @ cave arab-merchant tears gold
      His greedy brother heard the secret and hurried there with ten donkeys. | 他贪心的哥哥得知了秘密，赶着十头驴跑去了。
      But once he was inside, he forgot the word. | 可是一进山洞，他就把口令忘了。
      "Open, Wheat! Open, Beans!" he cried, until the thieves came back and caught him. | 他喊着“麦子，开门！豆子，开门！”，直到强盗回来抓住了他。
      @ desert-town arab-woman idea door thief
      Now the thieves knew that their secret was out, and they found Ali Baba's house. | 强盗们知道秘密泄露了，又找到了阿里巴巴的家。
      One of them marked the door with chalk. | 一个强盗用粉笔在门上画了记号。
      But a clever maid, Morgiana, saw it and marked every door in the street. | 聪明的女仆马尔基娜看见了，就在整条街的门上都画了记号。
      @ night-village arab-man thief water-jar water-jar
      Then the captain came himself, dressed as an oil seller, with many big jars. | 后来，强盗头子亲自扮成卖油的，带着许多大油缸来了。
      Kind Ali Baba let him stay the night. | 好心的阿里巴巴留他过夜。
      @ night-village arab-woman surprise water-jar water-jar
      When Morgiana's lamp went out, she went to borrow a little oil. | 马尔基娜的灯灭了，她想去舀一点油。
      "Is it time?" whispered the first jar. | 第一口缸里有人小声问：“到时候了吗？”
      "Not yet," she answered, in a deep voice. | 她压低嗓子回答：“还没有。”
      There was a thief in every jar but one! | 除了一口缸，每口缸里都藏着一个强盗！
      She tied down all the lids and ran for the guards. | 她把缸盖全都捆紧，跑去叫来了卫兵。
      @ desert-town arab-man heart arab-woman gold
      "You have saved us all," said Ali Baba. "From today, you are my daughter." | 阿里巴巴说：“你救了我们全家。从今天起，你就是我的女儿。”
  - id: fisherman-and-genie
    title: The Fisherman and the Genie
    translation: 渔夫和魔鬼
    level: long
    source: Arabian Nights, The Fisherman and the Jinni
    scenes: |
      @ beach arab-old-man net
      A poor fisherman threw his net into the sea four times each day. | 一个穷渔夫每天往海里撒四次网。
      One morning he caught some old bones, then some mud, then some broken glass. | 一天早上，他先捞到烂骨头，再捞到泥巴，又捞到碎玻璃。
      The fourth time, he pulled up a heavy brass jar. | 第四次，他拉上来一个沉甸甸的铜瓶。
      @ beach arab-old-man surprise vase genie
      He opened it with his knife, and black smoke poured out. | 他用小刀撬开瓶口，一股黑烟冒了出来。
      It rose to the clouds and became a huge genie. | 黑烟直冲云霄，变成了一个巨大的魔鬼。
      "Get ready to die!" he roared. | 魔鬼吼道：“准备受死吧！”
      "But I set you free! Is this your thanks?" | “可是我救了你呀！你就这样谢我？”
      @ beach arab-old-man tears genie anger
      "For the first hundred years, I promised to make my helper rich." | “头一百年，我发誓谁救我，就让谁发财。”
      "Nobody came. Then I promised three wishes, and still nobody came." | “没有人来。后来我许下三个愿望，还是没有人来。”
      "At last I got so angry that I promised to kill him. That's you." | “最后我气极了，发誓谁救我就杀了谁。那就是你。”
      @ beach arab-old-man idea vase genie
      The fisherman thought, "He has magic, but I have a brain." | 渔夫想：“他有魔法，可我有头脑。”
      "Answer one question first," he said. "Where were you really hiding?" | 他说：“先回答我一个问题。你刚才到底藏在哪儿？”
      "In the jar, of course." | “当然是在瓶子里。”
      "That little thing? It wouldn't hold your toe. I don't believe you." | “这么个小东西？连你的脚趾都装不下。我不信。”
      @ beach arab-old-man vase cloud
      "You don't believe me? Then watch!" | “你不信？那就看着！”
      The genie turned back into smoke and slid inside, to the very last curl. | 魔鬼又化成烟，一丝不剩地钻了进去。
      "Now do you believe me?" called a small voice. | 一个细小的声音喊：“现在信了吧？”
      @ beach arab-old-man heart vase
      "I do," said the fisherman, and he pushed the lid on tight. | “信了。”渔夫说着，把瓶盖紧紧地塞上了。
      "And you can stay there until you have learned to say thank you." | “你就待在里面，什么时候学会说谢谢再出来吧。”
  - id: sinbad-and-moving-island
    title: Sinbad and the Moving Island
    translation: 辛巴达和会动的岛
    level: medium
    source: Arabian Nights, The First Voyage of Sindbad
    scenes: |
      @ sea arab-man ship
      On his first voyage, Sinbad's ship stopped at a small green island. | 辛巴达第一次出海，船停在了一座绿色的小岛旁。
      The sailors went to stretch their legs and cook lunch. | 水手们上岛活动腿脚，生火做饭。
      @ beach arab-man surprise fire palm-tree
      As the fire grew hot, the ground began to shake. | 火越烧越旺，地面忽然晃了起来。
      "Run!" shouted the captain. "It isn't an island. It's a whale!" | 船长大喊：“快跑！这不是岛，是鲸鱼！”
      It had slept so long that trees had grown on its back. | 它睡得太久，背上都长出了树。
      @ sea whale barrel ship
      Down it dived, and the ship sailed off without Sinbad. | 鲸鱼潜进海里，船丢下辛巴达开走了。
      He held on to a wooden tub all night. | 他抱着一只木盆漂了一整夜。
      @ desert-town arab-man arab-king
      The waves carried him to a land with a kind king. | 海浪把他送到一个国家，那里的国王很仁慈。
      Sinbad worked at the harbour and watched every ship. | 辛巴达在港口做事，留意着每一条船。
      @ beach arab-man heart chest arab-old-man
      One day, he saw boxes with his own name on them. | 一天，他看见几只箱子上写着自己的名字。
      "Those belong to poor drowned Sinbad," said the captain. | 船长说：“那是可怜的辛巴达的，他淹死了。”
      "Look again, old friend. I have dried out!" | “再仔细看看，老朋友，我已经晾干啦！”
  - id: sinbad-and-valley-of-diamonds
    title: Sinbad and the Valley of Diamonds
    translation: 辛巴达和钻石谷
    level: long
    source: Arabian Nights, The Second Voyage of Sindbad
    scenes: |
      @ beach arab-man zzz tree ship
      On his second voyage, Sinbad fell asleep on an island, and his ship left. | 第二次出海，辛巴达在一座岛上睡着了，船却开走了。
      He climbed a tree and saw something white and round, as big as a house. | 他爬上树，看见一个又白又圆的东西，像房子那么大。
      @ beach arab-man question egg eagle
      He walked all the way round it, but there was no door. | 他绕着它走了一圈，没有找到门。
      Then the sky went dark, and a giant bird came down and sat on it. | 这时天暗了下来，一只巨鸟落下来，卧在了上面。
      It was an egg! | 原来那是一个蛋！
      @ sky arab-man rope eagle
      "This bird must fly somewhere," thought Sinbad, and he tied himself to its leg. | “这只鸟总要飞到别处去。”辛巴达想着，把自己绑在了鸟腿上。
      At sunrise, it carried him above the clouds and down into a deep valley. | 日出时，巨鸟带着他飞过云层，落进一个深谷。
      @ mountain arab-man surprise gem snake
      The ground there was covered with diamonds. | 谷底铺满了钻石。
      But the sides were too steep to climb, and there were huge snakes everywhere. | 可是山壁陡得爬不上去，到处都是大蛇。
      "I'm the richest man alive," he said, "and I'd give it all for a ladder." | 他说：“我成了天下最富的人，可我情愿全拿去换一架梯子。”
      @ mountain arab-man idea meat gem
      Suddenly a big piece of meat landed beside him. | 忽然，一大块肉落在了他身边。
      Sinbad remembered a story that he had once heard. | 辛巴达想起了从前听过的一件事。
      Merchants threw meat down, diamonds stuck to it, and eagles carried it up. | 商人们把肉扔下来，钻石粘在肉上，老鹰再把肉叼上去。
      He filled his pockets, tied the meat to his back and lay still. | 他装满口袋，把肉绑在背上，趴着一动不动。
      @ sky arab-man meat eagle
      Soon strong claws lifted him up, up, up to a nest. | 不久，一双有力的爪子抓起他，越飞越高，一直飞到鹰巢。
      @ mountain arab-man gem arab-merchant surprise
      A merchant ran over, shouting to scare the eagle away. | 一个商人大喊着跑来，赶走了老鹰。
      He nearly fainted when his meat stood up and said good morning. | 看见自己的肉站起来道早安，他差点晕过去。
      Sinbad shared the diamonds with him, and they sailed home together. | 辛巴达把钻石分给他一些，两人一起坐船回了家。
  - id: sinbad-and-old-man-of-sea
    title: Sinbad and the Old Man of the Sea
    translation: 辛巴达和海老人
    level: medium
    source: Arabian Nights, The Fifth Voyage of Sindbad
    scenes: |
      @ river arab-man arab-old-man
      After a shipwreck, Sinbad met a weak old man beside a stream. | 船沉以后，辛巴达在小溪边遇见一个虚弱的老人。
      He kindly carried him across on his shoulders. | 他好心地把老人扛在肩上过了溪。
      "Here we are," he said. "You can get down now." | 他说：“到了，您可以下来了。”
      @ jungle arab-man tears arab-old-man
      But the old man's legs closed round his neck like iron. | 可老人的两条腿像铁钳一样夹住了他的脖子。
      Day and night, he rode Sinbad like a horse. | 他日夜把辛巴达当马骑。
      @ garden arab-man idea gourd grapes
      One day, Sinbad squeezed some grapes into a dry gourd. | 一天，辛巴达把葡萄汁挤进一个干葫芦里。
      After a week in the sun, the juice became strong wine. | 晒了一个星期，葡萄汁变成了烈酒。
      The greedy old man grabbed it and drank it all. | 贪嘴的老人一把抢过去，喝了个精光。
      @ jungle arab-man arab-old-man zzz
      He sang, he yawned, and at last he slid off. | 他唱呀，打哈欠呀，终于滑了下来。
      @ beach arab-man ship arab-merchant
      Sinbad ran to the beach, where a ship had stopped. | 辛巴达跑到海边，那里正好停着一条船。
      "That was the Old Man of the Sea!" said the sailors. | 水手们说：“那是海老人！”
      "You're the first who ever got away." | “你是头一个从他手里逃出来的。”
  - id: flying-carpet
    title: The Flying Carpet
    translation: 飞毯
    level: long
    source: Arabian Nights, Prince Ahmed
    scenes: |
      @ palace-hall arab-king arab-man arab-merchant arab-boy
      A king had three sons, and each thought he was the best. | 一位国王有三个儿子，个个都觉得自己最强。
      "Travel for a year," he said, "and we'll see who finds the greatest wonder." | 国王说：“出去游历一年，看谁能找到最神奇的宝物。”
      The princess, who had grown up with them, waved goodbye from her window. | 和他们一起长大的公主在窗口挥手送别。
      @ desert-town arab-man carpet
      The eldest found a plain little carpet in a market in India. | 大王子在印度的集市上找到一块不起眼的小毯子。
      "Sit on it and wish," said the seller, "and it will take you anywhere." | 卖主说：“坐上去许个愿，它就能带你去任何地方。”
      @ desert-town arab-merchant telescope arab-boy apple
      The second bought a tube that showed whatever you wanted to see. | 二王子买到一根管子，想看什么就能看见什么。
      The youngest bought an apple whose smell could cure any illness. | 小王子买到一个苹果，闻一闻就能治好百病。
      @ desert arab-man arab-merchant telescope arab-boy
      At the end of the year, they met at an inn, far from home. | 一年到了，他们在离家很远的一家客店碰头。
      Each was sure that he had won. | 每个人都认定自己赢了。
      "Let me try your tube," said the eldest. | 大王子说：“让我试试你的管子。”
      "I'd like to see the princess." | “我想看看公主。”
      He looked, and his face went white. | 他一看，脸都白了。
      "She is ill! She may not live until tonight!" | “她病了！恐怕活不到今晚！”
      @ sky arab-man arab-merchant arab-boy carpet
      "My apple can save her," said the youngest, "but we are weeks away." | 小王子说：“我的苹果能救她，可回去要走好几个星期。”
      "Get on!" cried the eldest, and the carpet shot over the mountains. | 大王子喊：“快上来！”飞毯嗖地越过了群山。
      @ palace-hall arab-woman heart apple arab-boy
      They landed beside her bed and held the apple to her nose. | 他们落在公主床边，把苹果凑到她鼻子前。
      She opened her eyes and asked for breakfast. | 公主睁开眼睛，说想吃早饭。
      @ palace-hall arab-king arab-man arab-merchant arab-boy
      "Now, Father, which wonder is the greatest?" they asked. | 他们问：“父王，哪件宝物最神奇？”
      "Without the tube, you would not have known," said the king. | 国王说：“没有管子，你们不会知道。”
      "Without the carpet, you'd be late, and without the apple, you'd be useless." | “没有飞毯，你们赶不到；没有苹果，赶到也没用。”
      "I cannot choose. It took all three of you." | “我选不出来。你们三个，少了谁都不行。”
  - id: ebony-horse
    title: The Ebony Horse
    translation: 乌木马
    level: long
    source: Arabian Nights, The Ebony Horse
    scenes: |
      @ palace-hall arab-king wooden-horse wizard
      On New Year's Day, an old inventor brought the king a wooden horse. | 新年那天，一个老工匠给国王献上一匹木马。
      "It can fly," he said, and everybody laughed. | 他说：“它会飞。”大家都笑了。
      @ indian-palace arab-man wooden-horse wizard
      The young prince jumped on and found a little peg in its neck. | 年轻的王子跳上马背，在马脖子上摸到一个小木钮。
      "Wait, I haven't told you everything!" cried the old man. | 老人叫道：“等等，我还没讲完呢！”
      But the prince had already turned it. | 可王子已经转动了木钮。
      @ sky arab-man surprise wooden-horse
      The horse shot up like an arrow, until the city looked like a toy. | 木马像箭一样冲上天，城市小得像玩具。
      He turned the peg back, but the horse only climbed faster. | 他把木钮往回转，木马却升得更快了。
      "Whoever made a way up must have made a way down," he told himself. | 他对自己说：“能让它上去，就一定能让它下来。”
      At last he felt a second, smaller peg behind its ear. | 终于，他在马耳朵后面摸到了另一个更小的钮。
      @ night-village arab-man heart arab-woman wooden-horse
      He landed at night on the roof of a strange palace. | 夜里，他降落在一座陌生宫殿的屋顶上。
      There he met a princess, and they talked until morning. | 他在那里遇见一位公主，两人一直聊到天亮。
      She agreed to fly home with him. | 公主答应和他一起飞回家。
      @ sky wizard arab-woman tears wooden-horse
      But the angry inventor stole the horse, with the princess on it. | 可是怀恨在心的老工匠连马带公主一起偷走了。
      They came down in a far country, whose king would not let her go. | 他们落在一个遥远的国家，那里的国王不肯放她走。
      So she pretended to be ill, and she waited. | 公主就假装生病，耐心等着。
      @ indian-palace arab-man arab-woman wooden-horse arab-merchant
      After many months, the prince found her and came dressed as a doctor. | 几个月后，王子找到了她，扮成医生前来。
      "That horse made her ill," he said. "I must put her on it again." | 他说：“她的病是那匹马引起的，得让她再骑上去才能治。”
      He lit some smoky fires, jumped up behind her and turned the peg. | 他点起几堆浓烟，跳到她身后，转动了木钮。
      @ sky arab-man heart arab-woman wooden-horse
      "She is quite well now!" he called from the clouds. | 他在云端喊道：“她已经全好啦！”
  - id: jar-of-olives
    title: The Jar of Olives
    translation: 一罐橄榄
    level: long
    source: Arabian Nights, Ali Cogia
    scenes: |
      @ cottage arab-man gold urn olive
      Before a long journey, Ali hid a thousand gold coins in a jar. | 出远门之前，阿里把一千枚金币藏进一个罐子。
      He covered them with olives and took the jar to his friend. | 他在上面铺满橄榄，把罐子送到朋友家。
      "Please keep these olives for me," he said. | 他说：“请替我保管这罐橄榄。”
      @ night-cottage arab-merchant surprise urn gold
      Seven years passed, and one night the friend wanted an olive. | 七年过去了，一天晚上，朋友想吃橄榄。
      They had all gone bad, but something was shining underneath. | 橄榄全烂了，可底下有东西在发光。
      He took the gold and filled the jar with fresh olives. | 他拿走金币，又用新鲜的橄榄把罐子装满。
      @ desert-town arab-man anger urn arab-merchant
      A month later, Ali came home. | 一个月后，阿里回来了。
      "Where is my gold?" he cried. | 他叫道：“我的金币呢？”
      "Gold? You said olives. I never touched your jar." | “金币？你说的是橄榄。我从没碰过你的罐子。”
      Ali could prove nothing, and the judge sent him away. | 阿里拿不出证据，法官把他打发走了。
      @ night-village arab-king arab-boy arab-girl
      That evening, the king was walking through the town in ordinary clothes. | 那天晚上，国王穿着便服在城里散步。
      He saw some children acting out the case, and he stopped to watch. | 他看见几个孩子在玩审这个案子的游戏，就停下来看。
      "Bring me the jar," said the boy who played the judge. "Now, taste one." | 扮法官的男孩说：“把罐子拿来，尝一颗。”
      "How long do olives keep? Two years? Then why are these so good?" | “橄榄能放多久？两年？那这些怎么还这么好吃？”
      @ palace-hall arab-king arab-boy urn arab-merchant
      The next day, the king called everyone to the palace, and the boy too. | 第二天，国王把所有人都召进王宫，也叫来了那个男孩。
      "You judged it last night," he said. "Judge it again." | 他说：“昨晚是你审的，再审一次吧。”
      Two olive sellers came and tasted. | 两个卖橄榄的人上前尝了尝。
      "These were picked this year," they said. | 他们说：“这是今年刚摘的。”
      @ palace-hall arab-man gold arab-boy heart
      The false friend hung his head and told them where the gold was. | 那个假朋友低下头，说出了藏金币的地方。
      Ali got his thousand coins, and the boy went home with a hundred. | 阿里拿回了一千枚金币，男孩也得了一百枚赏钱。
  - id: dinner-that-was-not-there
    title: The Dinner That Was Not There
    translation: 看不见的宴席
    level: medium
    source: Arabian Nights, The Barmecide Feast
    scenes: |
      @ palace-hall arab-man arab-merchant
      A hungry man asked a rich lord for some food. | 一个饿汉向一位富有的老爷讨吃的。
      "You must dine with me!" said the lord. "Boy, bring the bread!" | 老爷说：“你一定要和我一起吃！来人，把饼端上来！”
      @ palace-hall arab-man question table arab-merchant
      Nobody came, but the lord began to chew. | 没有人来，老爷却嚼了起来。
      "Isn't it good? Do try the chicken." | “味道不错吧？尝尝这只鸡。”
      The table was quite empty. | 桌上空空的，什么也没有。
      The poor man decided to play along. | 穷人决定陪他演下去。
      "Delicious!" he said, licking his fingers. "I couldn't eat another bite." | 他舔着手指说：“真好吃！我一口也吃不下了。”
      @ palace-hall arab-man dizzy arab-merchant surprise
      "Then have some wine," said the lord, pouring nothing. | “那就喝点酒吧。”老爷假装倒酒。
      He drank three cups of air and knocked the lord's hat off. | 穷人喝了三杯空气，一巴掌打掉了老爷的帽子。
      "So sorry, sir. Your wine is very strong!" | “真对不起，老爷，您的酒劲儿太大了！”
      @ palace-hall arab-man heart feast arab-merchant
      The lord laughed until he cried. | 老爷笑得眼泪都出来了。
      "At last, someone who can take a joke!" | “总算遇到一个开得起玩笑的人！”
      He clapped his hands, and in came the real dinner. | 他一拍手，真正的宴席端了上来。
  - id: donkeys-good-advice
    title: The Donkey's Good Advice
    translation: 驴子的好主意
    level: medium
    source: Arabian Nights, The Ox and the Donkey
    scenes: |
      @ field ox tears donkey
      "I pull the plough all day," said the ox. "You just rest." | 牛说：“我整天拉犁，你却只管歇着。”
      "Lie down and don't eat," said the donkey. "They'll think you're ill." | 驴说：“你躺下别吃东西，他们就会以为你病了。”
      But the farmer understood animal talk, and he heard it all. | 可农夫听得懂动物的话，他全听见了。
      @ field ox zzz arab-man donkey
      Next morning, the ox lay still and groaned. | 第二天早上，牛躺着不动，直哼哼。
      "Poor thing," said the farmer. "The donkey can do his work." | 农夫说：“真可怜，那就让驴替他干吧。”
      @ field donkey tears arab-man
      The donkey pulled the plough until his legs shook. | 驴拉着犁，一直干到四腿发抖。
      @ field ox heart donkey idea
      "What a lovely day!" said the ox. "I'll be ill tomorrow too." | 牛说：“今天真舒服！明天我还要生病。”
      "I wouldn't," said the donkey. "I heard the farmer talking." | 驴说：“我劝你别。我听见农夫说话了。”
      "If you aren't better, he'll sell you to the butcher." | “你要是再不好，他就把你卖给屠夫。”
      @ field ox arab-man heart
      In the morning, the ox was waiting at the gate. | 第二天一早，牛已经在门口等着了。
      The farmer laughed so hard that he had to sit down. | 农夫笑得站都站不住了。
  - id: king-for-day
    title: King for a Day
    translation: 当一天国王
    level: long
    source: Arabian Nights, The Sleeper Awakened
    scenes: |
      @ night-cottage arab-man feast arab-king
      Hassan once invited a stranger home to dinner. | 有一回，哈桑请一个陌生人到家里吃饭。
      He did not know that it was the king, dressed as a merchant. | 他不知道那是扮成商人的国王。
      "If you had one wish, what would it be?" asked his guest. | 客人问：“要是能实现一个愿望，你想要什么？”
      "To be king for a day. I'd soon deal with the bullies in this street!" | “当一天国王。我要好好治治这条街上的恶霸！”
      @ night-cottage arab-man zzz arab-king
      The king smiled and dropped some sleeping powder into his cup. | 国王笑了笑，往他的杯子里放了点瞌睡药粉。
      @ palace-hall arab-man surprise bed arab-old-man
      Hassan woke up in a golden bed, with servants all around. | 哈桑醒来时躺在金床上，四周站满了仆人。
      "Good morning, Your Majesty," they said. | 他们说：“早安，陛下。”
      "I'm dreaming," said Hassan. "Somebody bite my finger. Ouch!" | 哈桑说：“我在做梦。谁来咬一下我的手指。哎哟！”
      Behind a curtain, the real king was shaking with laughter. | 真国王躲在帘子后面，笑得浑身发抖。
      @ palace-hall arab-man throne gold arab-old-man
      Hassan sat on the throne, and he ruled rather well. | 哈桑坐上宝座，把国事办得还真不错。
      He sent the bullies out of town and a bag of gold to his mother. | 他把恶霸赶出了城，还给妈妈送去一袋金子。
      That night there was more powder in his cup. | 那天晚上，他的杯子里又被放了药。
      @ cottage arab-man anger arab-woman question
      He woke up at home and shouted for his servants. | 他在家里醒来，大声喊仆人。
      "What servants?" asked his mother. "Get up, son." | 妈妈问：“什么仆人？起床吧，儿子。”
      "Son? Madam, I am the king!" | “儿子？这位夫人，我是国王！”
      The neighbours thought he was mad, and soon poor Hassan thought so too. | 邻居们都以为他疯了，不久连可怜的哈桑自己也这么想。
      But then where had the bag of gold come from? | 可那袋金子又是从哪儿来的呢？
      @ palace-hall arab-man heart arab-king
      When the king heard this, he was sorry, and he explained everything. | 国王听说后很过意不去，把一切都告诉了他。
      "My joke went too far. How can I make it right?" | “我的玩笑开过头了。我该怎么补偿你？”
      "Let me be your friend," said Hassan, "and let me pour my own drinks." | 哈桑说：“让我做您的朋友吧。还有，以后喝的东西我自己倒。”
  - id: abu-kasims-slippers
    title: Abu Kasim's Slippers
    translation: 扔不掉的旧鞋
    level: long
    source: Arab folk tale, Abu Kasim's Slippers
    scenes: |
      @ desert-town arab-merchant shoe
      Abu Kasim was rich, but he hated spending money. | 阿布·卡西姆很有钱，却最怕花钱。
      He had worn the same slippers for seven years, adding patch after patch. | 一双鞋他穿了七年，补丁摞着补丁。
      They were as heavy as bricks, and the whole city knew them. | 那鞋沉得像砖头，全城的人都认得。
      @ desert-town arab-merchant shoe arab-old-man anger
      One day, at the baths, he walked off in the judge's new slippers by mistake. | 一天在澡堂，他错穿了法官的新鞋。
      Everyone knew whose old ones were left, and he had to pay a big fine. | 谁都认得留下的旧鞋是他的，他被罚了一大笔钱。
      @ river arab-merchant anger shoe
      "I never want to see you again!" he cried, and threw them in the river. | “我再也不想看见你们了！”他喊着，把鞋扔进了河里。
      @ cottage arab-merchant surprise shoe vase
      But they tore a fisherman's net, and the fisherman threw them through his window. | 可是鞋挂破了渔夫的网，渔夫把鞋从他家窗口扔了进去。
      Crash went all his bottles of rose oil! | 哗啦！他的玫瑰油瓶子全碎了！
      @ night-village arab-merchant hole shoe
      That night he tried to bury them in the garden. | 那天夜里，他想把鞋埋在园子里。
      The neighbours said he had found treasure, and he had to pay tax on it. | 邻居们说他挖到了宝贝，他又得为此交税。
      He dropped them in a pond, and they blocked the city's water pipe. | 他把鞋丢进水池，鞋又堵住了全城的水管。
      That cost him even more. | 这回他赔得更多。
      @ desert-town dog shoe arab-man dizzy
      He put them on the roof to dry, so that he could burn them. | 他把鞋晾在屋顶上，打算晒干了烧掉。
      A dog knocked one off, right onto the head of a man below. | 一只狗把鞋碰了下去，正好砸在路人的头上。
      @ desert-town arab-merchant tears shoe arab-old-man
      At last Abu Kasim carried the slippers to the judge. | 最后，阿布·卡西姆捧着鞋去见法官。
      "Please write down that these are no longer mine," he sobbed. | 他哭着说：“请您写下来，这双鞋再也不是我的了。”
      "Whatever they do next, it is not my fault!" | “它们往后再闯什么祸，都跟我没关系！”
      The judge laughed and agreed, and Abu Kasim went out to buy new shoes. | 法官笑着答应了，阿布·卡西姆这才去买了一双新鞋。
  - id: seventeen-camels
    title: Seventeen Camels
    translation: 十七头骆驼
    level: medium
    source: Arab folk tale, The Seventeen Camels
    scenes: |
      @ desert arab-man arab-merchant arab-boy camel
      An old man left seventeen camels to his three sons. | 一位老人给三个儿子留下十七头骆驼。
      The eldest was to have half, and the second a third. | 老大分一半，老二分三分之一。
      The youngest was to have a ninth. | 老三分九分之一。
      @ desert arab-man anger arab-merchant camel
      But how can you take half of seventeen? | 可是十七头怎么分一半呢？
      Nobody wanted half a camel, and they argued for days. | 谁也不想要半头骆驼，他们吵了好几天。
      @ desert arab-old-man camel arab-man arab-boy
      Then a wise old traveller came riding by. | 这时，一位聪明的老人骑着骆驼路过。
      "Take my camel," he said. "Now you have eighteen." | 他说：“把我的骆驼加上，现在有十八头了。”
      The eldest took half, which was nine. | 老大牵走一半，是九头。
      The second took a third, which was six. | 老二牵走三分之一，是六头。
      The youngest took a ninth, which was two. | 老三牵走九分之一，是两头。
      @ desert arab-old-man camel arab-boy surprise
      "Nine, six and two make seventeen," he said. "There's one left!" | 老三说：“九加六加二是十七，还剩一头！”
      "Yes, that one is mine," said the traveller. | 老人说：“对，那头是我的。”
      And he climbed on and rode away. | 说完，他骑上骆驼走了。
  - id: lost-camel
    title: The Lost Camel
    translation: 丢失的骆驼
    level: medium
    source: Persian tale, The Three Princes of Serendip
    scenes: |
      @ desert arab-merchant arab-man arab-boy
      Three brothers met a man who had lost his camel. | 三兄弟遇见一个丢了骆驼的人。
      "Is it blind in one eye?" asked the first. | 老大问：“它是不是瞎了一只眼？”
      "Does it have a bad leg?" asked the second. | 老二问：“它是不是瘸了一条腿？”
      "Is it carrying honey?" asked the third. | 老三问：“它是不是驮着蜂蜜？”
      "Yes! Where is it?" | “对！它在哪儿？”
      "We haven't seen it," they said. | 他们说：“我们没见过。”
      @ palace-hall arab-merchant anger arab-king arab-man
      "Thieves!" cried the man, and he took them to the king. | 那人大喊“小偷”，把他们拉去见国王。
      "How do you know so much?" asked the king. | 国王问：“你们怎么知道得这么清楚？”
      @ road arab-man herb footprints honey
      "The grass was eaten on only one side of the road." | “路上只有一边的草被啃过。”
      "There were three clear footprints, and one was dragged." | “脚印三个清楚，一个是拖着的。”
      "And flies were buzzing round some sticky drops." | “还有苍蝇围着几滴黏黏的东西飞。”
      @ palace-hall camel arab-merchant arab-king heart
      Just then, someone found the camel, wandering in the hills. | 正在这时，有人在山里找到了那头骆驼。
      "Stay with me," the king told the brothers. "I need such eyes." | 国王对三兄弟说：“留下来吧，我正需要这样的眼睛。”
  - id: merchants-parrot
    title: The Merchant's Parrot
    translation: 商人和鹦鹉
    level: medium
    source: Rumi's Masnavi, The Merchant and the Parrot
    scenes: |
      @ cottage arab-merchant parrot cage
      A merchant kept a beautiful parrot in a cage. | 商人在笼子里养着一只美丽的鹦鹉。
      "I'm going to India," he said. "What shall I bring you?" | 他说：“我要去印度，给你带点什么？”
      "Just tell the parrots there that I live in a cage." | “只要告诉那里的鹦鹉，我住在笼子里。”
      @ jungle arab-merchant surprise parrot parrot
      The merchant found the wild parrots and gave them the message. | 商人找到野鹦鹉，把话带到了。
      At once, one of them fell from its branch and lay still. | 其中一只立刻从枝头掉下来，一动不动了。
      @ cottage arab-merchant tears parrot cage
      He went home and sadly told his own bird. | 他回到家，难过地告诉了自己的鹦鹉。
      She shook, closed her eyes and fell down too. | 鹦鹉抖了一下，闭上眼睛，也倒了下去。
      "Oh, what have I done?" he cried, and he lifted her out. | “唉，我都做了什么呀！”他哭着把她捧出笼子。
      @ garden arab-merchant surprise tree parrot
      Whoosh! She flew to the top of a tree. | 呼！鹦鹉一下飞上了树梢。
      "My friend wasn't dead either," she called. | 她喊道：“我的朋友也没有死。”
      "He was showing me how to get out." | “他是在教我怎么出来呢。”
      "Thank you for bringing his answer!" | “谢谢你把他的回话带给我！”
  - id: four-words-for-grapes
    title: Four Words for Grapes
    translation: 葡萄的四个名字
    level: short
    source: Rumi's Masnavi, The Four Men and the Grapes
    scenes: |
      @ road arab-man coin greek-man arab-merchant
      Four travellers had one coin between them. | 四个旅人合有一枚钱。
      They came from four different lands. | 他们来自四个不同的国家。
      @ desert-town arab-man anger greek-man anger
      Each named the food that he wanted. | 每个人都说出自己想吃的东西。
      The four words sounded nothing alike. | 四个词听起来完全不一样。
      Soon they were all shouting. | 他们很快就吵了起来。
      @ desert-town arab-old-man coin arab-man greek-man
      An old man knew all four languages. | 一位老人懂得这四种语言。
      "Give me the coin," he said. | 他说：“把钱给我吧。”
      @ desert-town arab-old-man grape-bunch arab-man greek-man
      He came back with some grapes. | 他买回来一串葡萄。
      "That's what I wanted!" cried all four. | 四个人一齐叫道：“我要的就是这个！”
  - id: kings-ring
    title: The King's Ring
    translation: 国王的戒指
    level: short
    source: Persian tale, This Too Shall Pass
    scenes: |
      @ palace-hall arab-king arab-old-man
      A king asked for a magic ring. | 国王想要一枚神奇的戒指。
      "It must cheer me when I'm sad." | “我难过时，它要能让我振作。”
      "And calm me when I'm proud." | “我得意时，它要能让我冷静。”
      @ workshop arab-old-man ring
      A wise man made one with four words. | 一位智者做了一枚，上面刻着一句话。
      "This too will pass." | “这也会过去。”
      @ desert arab-king tears ring
      In a bad year, the king read{red} it. | 遇到坏年头，国王读了读。
      He found hope again. | 他又有了希望。
      @ indian-palace arab-king ring arab-old-man
      In a good year, he read{red} it too. | 遇到好年头，他也读了读。
      And he enjoyed each day more. | 他更珍惜每一天了。
  - id: kings-dream-of-teeth
    title: The King's Dream of Teeth
    translation: 国王梦见掉牙
    level: short
    source: Qabus-nama, The Two Dream Readers
    scenes: |
      @ palace-hall arab-king question arab-merchant
      A king dreamed his teeth fell out. | 国王梦见自己的牙全掉了。
      "What does it mean?" he asked. | 他问：“这是什么意思？”
      "Your family will all die before you." | “您的家人都会死在您前头。”
      @ palace-hall arab-king anger arab-merchant tears
      "How terrible! Throw this man out!" | “太可怕了！把这个人赶出去！”
      @ palace-hall arab-king heart arab-old-man gold
      Then a second man came. | 接着来了第二个人。
      "Good news! You'll live longest in your family." | “好消息！您是全家最长寿的。”
      The king gave him a bag of gold. | 国王赏了他一袋金子。
      @ desert-town arab-merchant question arab-old-man gold
      "We said the same thing!" cried the first. | 第一个人叫道：“我们说的是一回事呀！”
      "Yes, but not in the same way." | “是的，可说法不一样。”
