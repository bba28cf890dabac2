id: andersen-tales
title: Andersen's Best Tales
translation: 安徒生童话精选
collection: andersen
cover: {color: blue, sprites: [grey-duckling, swan]}
stories:
  - id: ugly-duckling
    title: The Ugly Duckling
    translation: 丑小鸭
    level: long
    source: Andersen, The Ugly Duckling
    scenes: |
      @ pond grey-duckling duck duckling duckling
      One summer, a mother duck's eggs opened one by one. | 一年夏天，鸭妈妈的蛋一个接一个地裂开了。
      Out of the last and biggest egg came a large, grey baby. | 最后那个最大的蛋里，钻出一只又大又灰的小家伙。
      "He isn't pretty," said his mother, "but look how well he swims!" | 妈妈说：“他不漂亮，可是瞧他游得多好！”
      @ farm grey-duckling tears hen turkey
      In the farmyard, nobody was kind to him. | 在农场里，谁都对他不好。
      The ducks bit him, the hens pushed him, and even his brothers called him ugly. | 鸭子咬他，母鸡挤他，连哥哥们都叫他丑八怪。
      So one day he ran away. | 于是有一天，他逃走了。
      @ cottage grey-duckling cat hen old-woman
      He came to a cottage where a cat and a hen lived. | 他来到一间农舍，里面住着一只猫和一只母鸡。
      "Can you lay eggs?" asked the hen. "Can you purr?" asked the cat. | 母鸡问：“你会下蛋吗？”猫问：“你会咕噜咕噜地叫吗？”
      "No, but I love to swim." | “不会，可我喜欢游泳。”
      "What a silly idea!" they said, so he went on alone. | 他们说：“真是傻念头！”他只好又独自上路。
      @ pond grey-duckling swan autumn-leaves
      One autumn evening, some great white birds passed by. | 一个秋天的傍晚，一群洁白的大鸟从他身边经过。
      He did not know their name, but he could not forget them. | 他不知道他们叫什么，却再也忘不了他们。
      @ snow grey-duckling tears reeds
      The winter was long and hard, and once he froze into the ice. | 冬天又长又冷，有一回他还被冻在了冰里。
      But at last the sun grew warm, and he found that his wings were strong. | 太阳终于暖和起来，他发现自己的翅膀变得有力了。
      @ pond swan surprise swan swan
      He flew to a garden, and there were the beautiful birds again. | 他飞进一座花园，又见到了那些美丽的鸟。
      "They will chase me away," he thought, and he hung his head. | 他低下头想：“他们会把我赶走的。”
      Then he saw himself in the water. | 这时，他看见了水中的自己。
      He was a swan! | 他是一只天鹅！
      @ pond swan heart girl boy
      "The new one is the most beautiful of all!" cried the children. | 孩子们叫道：“新来的那只最美！”
      "When I was the ugly duckling," he thought, "I never dreamed of such happiness." | 他想：“当我还是丑小鸭的时候，做梦也没想到会这么幸福。”
  - id: emperors-new-clothes
    title: The Emperor's New Clothes
    translation: 皇帝的新装
    level: long
    source: Andersen, The Emperor's New Clothes
    scenes: |
      @ palace-hall king mirror robe
      There was once an emperor who cared about nothing but clothes. | 从前有个皇帝，除了衣服什么都不关心。
      He had a different coat for every hour of the day. | 他每个钟头都要换一套衣服。
      @ palace-hall king thief merchant
      One day, two cheats came to town. | 一天，城里来了两个骗子。
      "We make the finest cloth in the world," they said. | 他们说：“我们能织出世上最美的布。”
      "But fools cannot see it." | “不过，愚蠢的人是看不见它的。”
      The emperor gave them bags of gold and told them to begin. | 皇帝给了他们好几袋金子，叫他们马上动工。
      @ workshop judge surprise loom thief
      They sat at empty looms and pretended to work. | 他们坐在空空的织布机前，假装忙个不停。
      The emperor sent his oldest minister to look. | 皇帝派最老的大臣去看看。
      "Dear me, I can't see anything!" he thought. "Am I a fool?" | 大臣想：“天哪，我什么也看不见！难道我是傻瓜？”
      "Beautiful!" he said out loud. "What colours!" | 他嘴上却说：“美极了！多好的颜色！”
      @ palace-hall undressed-king mirror thief scissors
      The emperor could see nothing either, but he did not dare to say so. | 皇帝也什么都看不见，可他不敢说出来。
      The cheats cut the air with scissors and sewed with no thread. | 骗子用剪刀在空中裁，用没有线的针缝。
      Then they helped him take off his clothes and put on nothing at all. | 然后他们帮皇帝脱下衣服，又假装给他穿上新装。
      "It's as light as a spider's web," they said. | 他们说：“这衣服轻得像蜘蛛网一样。”
      @ market undressed-king soldier woman man
      The emperor marched through the streets, and two servants carried a train that was not there. | 皇帝上街游行，两个侍从托着并不存在的后摆。
      "What wonderful clothes!" cried all the people. | 人人都喊：“多漂亮的衣服啊！”
      Nobody wanted to look like a fool. | 谁也不想被人当成傻瓜。
      @ market undressed-king surprise little-boy man
      "But he hasn't got anything on!" said a little child. | 一个小孩说：“可是他什么也没穿呀！”
      The words went from mouth to mouth, until the whole town was shouting them. | 这句话一传十，十传百，最后全城的人都喊了起来。
      The emperor knew that they were right. | 皇帝知道他们说得对。
      But he held his head even higher and walked on to the end. | 可他把头抬得更高，硬是走完了全程。
  - id: princess-and-pea
    title: The Princess and the Pea
    translation: 豌豆公主
    level: medium
    source: Andersen, The Princess and the Pea
    scenes: |
      @ palace-hall prince queen pea
      A prince wanted to marry a real princess. | 一位王子想娶一位真正的公主。
      He travelled the world, but he could never be sure. | 他走遍了世界，却总也拿不准。
      @ night-village princess rain door king
      One stormy night, someone knocked at the gate. | 一个暴风雨的夜晚，有人敲门。
      There stood a girl with water running out of her shoes. | 门外站着一位姑娘，雨水从她的鞋里直往外流。
      "I am a real princess," she said. | 她说：“我是真正的公主。”
      @ palace-hall queen idea pea bed
      "We'll soon see," thought the old queen. | 老王后想：“很快就知道了。”
      She put one pea on the bed. | 她在床上放了一粒豌豆。
      On top she laid twenty mattresses and twenty feather quilts. | 又在上面铺了二十层床垫和二十床鸭绒被。
      @ palace-hall princess bed queen
      "How did you sleep?" she asked in the morning. | 早上她问：“你睡得好吗？”
      "Very badly!" said the girl. "There was something hard in my bed." | 姑娘说：“糟透了！床上有个硬东西。”
      "I am black and blue all over!" | “硌得我浑身青一块紫一块！”
      @ palace prince heart princess pea
      Only a real princess could feel that, so they were married. | 只有真正的公主才这么娇嫩，于是他们结了婚。
      The pea went to a museum, and it's still there. | 那粒豌豆被送进了博物馆，现在还在那儿呢。
  - id: thumbelina
    title: Thumbelina
    translation: 拇指姑娘
    level: long
    source: Andersen, Thumbelina
    scenes: |
      @ cottage thumbelina tulip woman
      A woman planted a magic seed, and it grew into a flower. | 一个女人种下一粒神奇的种子，种子开出了一朵花。
      Inside sat a girl no bigger than a thumb. | 花里坐着一个只有拇指那么大的小姑娘。
      Her name was Thumbelina, and she slept in a nut shell. | 她叫拇指姑娘，睡在一个胡桃壳里。
      @ pond thumbelina tears toad fish
      One night, a toad stole her to be a wife for her son. | 一天夜里，癞蛤蟆把她偷走，要她给儿子做妻子。
      She left her on a lily leaf in the stream. | 她把拇指姑娘放在溪中的一片睡莲叶子上。
      But the fish bit through the stem, and the leaf floated away. | 小鱼们咬断了叶梗，叶子就顺水漂走了。
      @ snow thumbelina brown-mouse
      All summer she lived alone in the woods, and then the snow came. | 她独自在树林里过了一个夏天，后来下雪了。
      A field mouse took her in. | 一只田鼠收留了她。
      "You must marry my neighbour, the mole," said the mouse. "He is very rich." | 田鼠说：“你该嫁给我的邻居鼹鼠，他可有钱了。”
      But the mole hated the sun and the flowers. | 可是鼹鼠讨厌太阳，也讨厌花。
      @ cave thumbelina swallow mole
      In his tunnel lay a swallow, stiff with cold. | 他的地道里躺着一只冻僵的燕子。
      Thumbelina covered the bird with hay and heard his heart beat. | 拇指姑娘给燕子盖上干草，听见他的心还在跳。
      She cared for him secretly until he flew away in spring. | 她悄悄照顾他，直到春天他飞走。
      @ field thumbelina tears swallow sun
      On her wedding day, she went outside for the last time. | 婚礼那天，她最后一次来到外面。
      "Goodbye, bright sun," she said. | 她说：“再见了，明亮的太阳。”
      "Come with me!" called a voice, and it was her swallow. | “跟我走吧！”一个声音喊道，正是那只燕子。
      @ sky thumbelina swallow
      She climbed on his back, and they flew over mountains to a warm land. | 她爬到燕子背上，飞过高山，来到一个温暖的国度。
      @ garden thumbelina heart elf flower
      He set her down on a white flower, beside a prince just her size. | 燕子把她放在一朵白花上，那里有位和她一样小的王子。
      She became queen of the flowers, and her best present was a pair of wings. | 她成了花儿的王后，收到的最好的礼物是一对翅膀。
  - id: little-mermaid
    title: The Little Mermaid
    translation: 海的女儿
    level: long
    source: Andersen, The Little Mermaid
    scenes: |
      @ underwater mermaid fish coral
      Deep in the sea lived a little mermaid with a beautiful voice. | 大海深处住着一条小人鱼，她有一副美妙的嗓音。
      She loved to hear stories about the world above. | 她最爱听海面上那个世界的故事。
      At fifteen, she was allowed to go up and see it. | 十五岁那年，她终于可以浮上去看看了。
      @ stormy-sea mermaid prince ship
      She saw a young prince on a ship, and then a storm broke it apart. | 她看见船上有位年轻的王子，接着风暴打碎了那条船。
      All night she held his head above the waves. | 她整夜托着他的头，不让他沉下去。
      She left him on the sand, where another girl found him. | 她把他放在沙滩上，另一位姑娘发现了他。
      @ underwater mermaid witch
      The mermaid could not forget him, so she went to the sea witch. | 小人鱼忘不了王子，就去找海巫婆。
      "I can give you legs," said the witch, "but you must give me your voice." | 巫婆说：“我可以给你双腿，但你得把声音给我。”
      "And if he marries another, you will turn into sea foam." | “要是他娶了别人，你就会变成海上的泡沫。”
      "I will do it," she said. | 她说：“我愿意。”
      @ palace young-woman prince
      Every step hurt her, but she danced more lightly than anyone. | 她每走一步都很疼，跳起舞来却比谁都轻盈。
      The prince loved her like a sister. | 王子像爱妹妹一样爱她。
      She could not tell him who had saved his life. | 她却没法告诉他，是谁救了他的命。
      @ palace-hall young-woman tears prince princess
      Then he met the girl from the beach, and he married her. | 后来，王子遇见了沙滩上的那位姑娘，和她结了婚。
      @ sea young-woman mermaid mermaid
      That night, her sisters rose from the sea with a magic knife. | 那天夜里，姐姐们带着一把魔刀浮出海面。
      "It is his life or yours," they cried. "Come home to us!" | 她们喊：“不是他死，就是你亡。回到我们身边来吧！”
      She looked at the sleeping prince and threw the knife into the waves. | 她看了看熟睡的王子，把刀扔进了浪花里。
      @ sky young-woman sparkles fairy sun
      The sun rose, and she felt herself rising with it. | 太阳升起来了，她觉得自己也在往上升。
      "You have a loving heart," sang the daughters of the air. "Come with us." | 天空的女儿们唱道：“你有一颗善良的心，跟我们来吧。”
      And she flew away to bring cool winds and comfort to the world. | 她飞走了，去把清风和安慰带给人间。
  - id: snow-queen
    title: The Snow Queen
    translation: 冰雪女王
    level: long
    source: Andersen, The Snow Queen
    scenes: |
      @ garden girl boy rose
      Gerda and Kay were best friends, and they grew roses together. | 格尔达和加伊是最好的朋友，他们一起种玫瑰。
      One day, two tiny pieces of a wicked mirror flew into his eye and heart. | 一天，魔镜的两粒碎片飞进了加伊的眼睛和心里。
      After that, everything looked ugly to him, and he became cold and unkind. | 从此他看什么都丑，人也变得冷漠无情。
      @ snow boy sled snow-queen
      That winter, he tied his little sled behind a big white one. | 那年冬天，他把小雪橇拴在了一架白色的大雪橇后面。
      It was the Snow Queen's, and she carried him far away. | 那是冰雪女王的雪橇，她把他带到了很远的地方。
      @ river girl boat red-shoe
      Everyone said that Kay was dead, but Gerda did not believe it. | 大家都说加伊死了，格尔达却不相信。
      In spring, she put on her red shoes and went to find him. | 春天，她穿上红鞋，出门去找他。
      @ palace girl crow princess carriage
      A crow led her to a palace, but the boy there was not Kay. | 乌鸦把她领到一座王宫，可那里的男孩不是加伊。
      A kind princess gave her warm boots and a golden coach. | 好心的公主送给她暖和的靴子和一辆金马车。
      @ night-forest girl little-girl deer pigeon
      Robbers took the coach, but a little robber girl listened to her story. | 强盗抢走了马车，一个强盗小女孩却听她讲完了故事。
      "We saw Kay going north," said the pigeons. | 鸽子们说：“我们看见加伊往北去了。”
      "Take my reindeer," said the robber girl, "and don't cry!" | 强盗小女孩说：“骑我的驯鹿去吧，不许哭！”
      @ snow girl deer old-woman
      "Can you make her stronger?" the reindeer asked a wise woman. | 驯鹿问一位聪明的老妇人：“你能给她更大的力量吗？”
      "Look how far she has come," she said. "Her power is in her heart." | 她说：“看看她已经走了多远，她的力量就在她心里。”
      @ night-snow girl tears boy ice
      In the ice palace, Kay sat alone, blue with cold. | 冰宫里，加伊独自坐着，冻得浑身发青。
      He did not even know her. | 他连格尔达都不认识了。
      She hugged him, and her hot tears melted the ice in his heart. | 她抱住他，热泪融化了他心里的冰。
      Then he cried, too, and the glass washed out of his eye. | 他也哭了，眼里的碎片被泪水冲了出来。
      @ garden girl heart boy rose
      They walked home hand in hand, and the roses were in flower. | 他们手拉着手回到家，玫瑰正开着呢。
  - id: tin-soldier
    title: The Brave Tin Soldier
    translation: 坚定的锡兵
    level: long
    source: Andersen, The Steadfast Tin Soldier
    scenes: |
      @ cottage tin-soldier paper-dancer castle
      A boy got twenty-five tin soldiers for his birthday. | 一个男孩过生日，得到了二十五个锡兵。
      The last one had only one leg, because there had not been enough tin. | 最后一个只有一条腿，因为锡不够用了。
      But he stood just as straight as the others. | 可他站得和别的锡兵一样直。
      @ cottage tin-soldier heart paper-dancer
      On the table was a paper dancer, with one leg high in the air. | 桌上有个纸做的跳舞姑娘，一条腿抬得高高的。
      "She has one leg, like me," he thought, and he watched her all night. | 他想：“她也只有一条腿，跟我一样。”他看了她一整夜。
      @ village tin-soldier boat boy rain
      Next morning, he fell out of the window. | 第二天早上，他从窗口掉了下去。
      Two boys put him in a paper boat and sent him down the street. | 两个男孩把他放进纸船，让他顺着街边的水沟漂走。
      The boat rocked and turned, but he looked straight ahead. | 小船又摇又转，他却始终望着前方。
      @ cave tin-soldier boat rat anger
      It shot into a dark drain. | 小船冲进了黑洞洞的下水道。
      "Stop!" shouted a rat. "Where is your pass?" | 一只老鼠大叫：“站住！你的通行证呢？”
      The soldier said nothing and sailed on. | 锡兵一声不吭，继续向前。
      @ underwater tin-soldier big-fish
      The paper broke, he sank, and a big fish swallowed him. | 纸船破了，他沉了下去，被一条大鱼吞进肚里。
      It was very dark, but he lay there as bravely as ever. | 里面漆黑一片，他还是那么坚定。
      @ cottage tin-soldier cook paper-dancer
      Suddenly there was light, and someone cried, "The tin soldier!" | 忽然眼前一亮，有人叫道：“锡兵！”
      The fish had been caught and sold to the very same house. | 原来鱼被人捉住，正好卖到了原来那户人家。
      There was the dancer, still on one leg. | 跳舞姑娘还在那儿，还是单腿站着。
      @ cottage tin-soldier fire paper-dancer
      Then, for no reason, a child threw him into the stove. | 可是，一个孩子无缘无故把他扔进了火炉。
      The door opened, and the wind blew the dancer in beside him. | 门开了，一阵风把跳舞姑娘也吹到了他身边。
      @ cottage maid heart star
      Next day, the maid found a little tin heart in the ashes. | 第二天，女仆在炉灰里找到一颗小小的锡心。
      Next to it lay the star from the dancer's dress. | 旁边是跳舞姑娘裙子上的那颗小星星。
  - id: little-match-girl
    title: The Little Match Girl
    translation: 卖火柴的小女孩
    level: long
    source: Andersen, The Little Match Girl
    scenes: |
      @ night-snow house match-girl brick-house
      It was the last night of the year, and snow was falling. | 这是一年的最后一夜，天下着雪。
      A little girl was walking through the streets with no shoes. | 一个小女孩光着脚走在街上。
      "Matches!" she called. "Who will buy my matches?" | 她喊着：“卖火柴！谁要买火柴？”
      But all day long, nobody had bought one. | 可是整整一天，谁也没买过一根。
      @ night-snow match-girl tears brick-house
      Lights shone in every window, and she could smell roast goose. | 每扇窗户都透出灯光，空气里飘着烤鹅的香味。
      She did not dare to go home, so she sat in a corner between two houses. | 她不敢回家，就在两座房子之间的墙角坐下来。
      Her hands were almost too cold to move. | 她的小手几乎冻僵了。
      @ night-snow match-girl fire
      She lit one match. | 她擦着了一根火柴。
      It seemed that she was sitting by a big, warm stove. | 她仿佛坐在一个暖烘烘的大火炉前。
      She put out her feet, but the match went out, and the stove was gone. | 她刚伸出脚，火柴灭了，火炉也不见了。
      @ night-snow match-girl feast christmas-tree
      She lit another and saw a table with a wonderful dinner. | 她又擦了一根，看见一桌丰盛的晚餐。
      She lit a third and saw a Christmas tree with a thousand candles. | 她擦着第三根，看见一棵点着上千支蜡烛的圣诞树。
      The candles rose higher and higher and became the stars. | 烛光越升越高，变成了天上的星星。
      @ night-snow match-girl old-woman sparkles
      In the light of the next match stood her grandmother. | 又一根火柴亮了，奶奶出现在亮光里。
      She was the only person who had ever loved her. | 奶奶是唯一疼爱过她的人。
      "Don't go, Grandma!" she cried. "Take me with you!" | 她叫道：“奶奶，别走！带我一起去吧！”
      And she lit all the matches at once, to keep her there. | 她把火柴全都擦着了，想把奶奶留住。
      @ night-sky match-girl heart old-woman star
      Grandma took her in her arms, and they flew up together. | 奶奶把她搂在怀里，两人一起飞了起来。
      They went where there is no cold, no hunger and no fear. | 她们飞到了没有寒冷、没有饥饿，也没有恐惧的地方。
      @ snow man woman tears
      In the morning, people found her, still and smiling. | 早上，人们发现了她，她一动不动，脸上带着微笑。
      Nobody knew what beautiful things she had seen. | 谁也不知道，她曾看见过多么美丽的东西。
  - id: emperors-nightingale
    title: The Nightingale
    translation: 夜莺
    level: long
    source: Andersen, The Nightingale
    scenes: |
      @ chinese-palace chinese-emperor book nightingale
      The Emperor of China once read{red} in a book about his own garden. | 中国的皇帝在一本书里读到了自己的花园。
      "The best thing of all is the nightingale," it said. | 书上说：“这里最美妙的要数夜莺。”
      "What nightingale?" he cried. "Bring it to me tonight!" | 他叫道：“什么夜莺？今晚就把它带来！”
      @ forest chinese-girl chinese-official nightingale
      Only a little kitchen girl knew where it lived. | 只有厨房里的一个小姑娘知道它住在哪儿。
      On the way, the officials heard a cow and said, "How beautiful!" | 路上，大臣们听见牛叫，就说：“真好听！”
      "No," said the girl, and she pointed to a small brown bird. | “不是的。”小姑娘说着，指向一只褐色的小鸟。
      @ chinese-palace chinese-emperor tears nightingale music
      That evening, it sang so sweetly that the emperor cried. | 那天晚上，夜莺唱得那么动听，皇帝流下了眼泪。
      He offered it gold, but it said, "Your tears are enough." | 皇帝要赏它金子，它却说：“您的眼泪就足够了。”
      @ chinese-palace chinese-emperor golden-bird chinese-official
      Then someone sent him a toy nightingale, covered in jewels. | 后来，有人送来一只镶满宝石的人造夜莺。
      It sang the same song thirty-three times and never got tired. | 它把同一支曲子唱了三十三遍，也不觉得累。
      Everyone liked it better, and nobody saw the real bird fly away. | 大家都更喜欢它，谁也没注意真夜莺飞走了。
      But one day something went crack inside, and the music stopped. | 可是有一天，它肚子里咔嚓一响，音乐停了。
      @ chinese-room chinese-emperor bed golden-bird
      Five years later, the emperor lay very ill, all alone. | 五年后，皇帝得了重病，孤零零地躺着。
      Death was sitting beside his bed. | 死神就坐在他的床边。
      "Sing, golden bird, sing!" he begged, but there was nobody to wind{w ay1 n d} it up. | 他哀求道：“唱吧，金鸟，唱吧！”可是没有人给它上发条。
      @ night-courtyard nightingale music chinese-emperor
      Suddenly, a song came in through the window. | 忽然，窗外传来了歌声。
      The real nightingale sang until even Death listened and floated away. | 真夜莺唱啊唱，连死神都听得入了迷，飘走了。
      @ chinese-palace chinese-emperor heart nightingale
      "Stay with me always," said the emperor. | 皇帝说：“永远留在我身边吧。”
      "Let me be free," it said, "and I will come and sing about your people." | 夜莺说：“让我自由来去吧，我会来把百姓的苦乐唱给您听。”
      When the servants crept in, the emperor stood there and said, "Good morning!" | 侍从们悄悄进来时，皇帝正站在那儿说：“早上好！”
  - id: wild-swans
    title: The Wild Swans
    translation: 野天鹅
    level: long
    source: Andersen, The Wild Swans
    scenes: |
      @ palace princess swan swan queen
      Elisa had eleven brothers, until their wicked stepmother turned them into swans. | 艾丽莎有十一个哥哥，狠心的继母把他们变成了天鹅。
      They flew away, and Elisa was sent from the palace. | 天鹅飞走了，艾丽莎也被赶出了王宫。
      @ beach princess swan swan prince
      After a long search, she found them by the sea. | 她找了很久，终于在海边找到了他们。
      They were swans by day and became boys again only at night. | 他们白天是天鹅，只有夜里才变回人。
      They made a net and carried her across the water to their new home. | 他们编了一张网，带着她飞过大海，来到新家。
      @ cave princess zzz fairy herb
      There a fairy came to her in a dream. | 在那里，一位仙女来到她的梦中。
      "Make eleven shirts from stinging nettles, and they will be free," she said. | 仙女说：“用扎人的荨麻织十一件衣服，他们就能得救。”
      "But you must not speak one word until you finish." | “可是织完以前，你一个字也不能说。”
      The nettles burned her hands, but she began at once. | 荨麻把她的手扎得火辣辣的，她却马上动手了。
      @ forest princess king horse
      A young king found the silent girl and made her his queen. | 一位年轻的国王遇见了这个不说话的姑娘，让她做了王后。
      Every night, she slipped out to pick more nettles. | 每天夜里，她都悄悄出去采荨麻。
      @ palace-hall princess tears judge king
      "She must be a witch," people whispered. | 人们悄悄议论：“她准是个女巫。”
      She could not explain, so they said that she must die. | 她不能辩解，于是被判了死罪。
      Even in prison, she went on working. | 就是在牢里，她也没有停手。
      @ market princess cart swan swan
      She was still sewing in the cart when eleven swans flew down around her. | 她在囚车上还在织，这时十一只天鹅飞落到她身边。
      She threw the shirts over them, and there stood eleven princes! | 她把衣服往他们身上一抛，十一位王子就站在了眼前！
      The youngest kept one wing, because his last sleeve was not finished. | 最小的哥哥还留着一只翅膀，因为他那件少了一只袖子。
      @ palace princess king prince rose
      "Now I can speak," she said. "I have done nothing wrong." | 她说：“现在我可以说话了，我是清白的。”
      Red roses opened all around her, and every bell in the city rang. | 红玫瑰在她周围盛开，全城的钟都响了起来。
  - id: tinderbox
    title: The Tinderbox
    translation: 打火匣
    level: long
    source: Andersen, The Tinderbox
    scenes: |
      @ road soldier witch tree
      A soldier was marching home when he met a witch. | 一个士兵正往家走，遇见了一个巫婆。
      "Climb down inside this tree and take all the money you like," she said. | 她说：“爬到这棵树里去，钱随你拿。”
      "Just bring me my old tinderbox, for lighting fires." | “只要把我那个点火用的旧打火匣带上来。”
      @ cave soldier dog chest gold
      Down below, three dogs sat on three boxes. | 树底下，三只狗坐在三口箱子上。
      One had eyes as big as cups, and one had eyes as big as wheels. | 一只的眼睛像茶杯那么大，一只的像车轮那么大。
      The third had eyes as big as towers! | 第三只的眼睛像圆塔那么大！
      The soldier lifted them off politely and filled his boots with gold. | 士兵客客气气地把它们抱下来，连靴子里都装满了金币。
      @ market soldier box merchant
      The witch would not say what the box was for, so he kept it. | 巫婆不肯说打火匣有什么用，他就自己留下了。
      In town he had many friends, until his money was gone. | 在城里他朋友成群，可钱一花光，朋友就都不见了。
      @ night-cottage soldier surprise candle dog
      One dark night, he struck the tinderbox to light a candle. | 一个漆黑的晚上，他擦了一下打火匣，想点蜡烛。
      In came the first dog. "What does my master want?" | 第一只狗跑了进来：“主人有什么吩咐？”
      Soon he was rich again. | 他很快又有钱了。
      @ night-village soldier dog princess zzz
      The king kept his daughter shut in a castle, and the soldier longed to see her. | 国王把女儿关在城堡里，士兵很想见见她。
      So the dog brought her, fast asleep, and then carried her back. | 狗就把熟睡的公主驮来，又把她送了回去。
      But the queen tied a leaking bag of flour to her dress and followed the line. | 王后却在她的衣服上系了一袋会漏的面粉，顺着痕迹找来了。
      @ market soldier king boy box
      The soldier was caught, but a boy ran to get his tinderbox. | 士兵被抓住了，一个男孩跑去替他取来了打火匣。
      "May I have one last wish?" he asked. "Let me light my pipe." | 他问：“能满足我最后一个愿望吗？让我点一下烟斗。”
      One, two, three! All the dogs came and chased the king out of town. | 一、二、三！三只狗全来了，把国王赶出了城。
      @ palace-hall soldier princess dog feast
      The people made the soldier king, and the princess was glad to be free. | 百姓拥戴士兵当了国王，公主也为得到自由而高兴。
      At the wedding, the dogs sat at the table and stared. | 婚宴上，三只狗也坐在桌旁，眼睛瞪得大大的。
  - id: swineherd
    title: The Swineherd
    translation: 猪倌
    level: long
    source: Andersen, The Swineherd
    scenes: |
      @ garden prince rose nightingale
      A prince with a very small kingdom wanted to marry the emperor's daughter. | 一位王子的王国很小，他却想娶皇帝的女儿。
      He sent her the two best things that he had. | 他把自己最好的两样东西送给了她。
      One was a rose that opened once in five years, and one was a nightingale. | 一样是五年才开一次的玫瑰，一样是夜莺。
      @ palace-hall princess anger rose nightingale
      "Oh, no," said the princess. "The rose is only a real one!" | 公主说：“哎呀，这玫瑰竟是真的，不是做出来的！”
      "And is the bird real, too? Then let it go." | “这鸟也是真的？那就放了吧。”
      She would not even see the prince. | 她连王子的面都不肯见。
      @ farm poor-man pig pot music
      So he put mud on his face and got a job with the emperor's pigs. | 王子就往脸上抹了泥，到皇宫里当了猪倌。
      In the evening, he made a pot with bells that played a tune. | 晚上，他做了一口挂着铃铛、会奏曲子的小锅。
      Its steam could tell you what everyone in town was cooking. | 闻闻它的热气，就知道城里每家在做什么菜。
      @ farm princess poor-man pot maid
      "I must have it!" said the princess. "What does it cost?" | 公主说：“我一定要得到它！要多少钱？”
      "Ten kisses," said the swineherd. | 猪倌说：“十个吻。”
      "How rude!" she said, but she made her ladies stand around her and paid. | 她说：“真无礼！”可还是让侍女们围成一圈，照付了。
      @ farm princess poor-man king anger
      Next he made a rattle that played every dance in the world. | 接着，他又做了一个能奏出天下所有舞曲的摇铃。
      That cost a hundred kisses. | 这个要一百个吻。
      The ladies had counted eighty-six when the emperor came up behind them. | 侍女们刚数到八十六，皇帝就走到了她们身后。
      "Out, both of you!" he shouted. | 他大吼：“你们两个，都给我出去！”
      @ road princess tears poor-man rain
      The princess stood crying in the rain. | 公主站在雨里哭。
      "If only I had married that prince!" she said. | 她说：“我要是嫁给那位王子就好了！”
      The swineherd went behind a tree and washed his face. | 猪倌走到树后，把脸洗干净。
      @ road princess surprise prince castle
      "You did not want a real rose," he said, "but you would do anything for toys." | 他说：“真正的玫瑰你不要，为了玩具你却什么都肯做。”
      Then he went home to his little kingdom and shut the door. | 说完，他回到自己的小王国，关上了大门。
  - id: fir-tree
    title: The Fir Tree
    translation: 枞树
    level: long
    source: Andersen, The Fir Tree
    scenes: |
      @ forest pine-tree hare sun
      A little fir tree stood in a sunny place in the forest. | 一棵小枞树长在森林里一个阳光充足的地方。
      He did not notice the warm sun or the fresh air. | 他不在意温暖的阳光，也不在意清新的空气。
      "If only I were big!" he said, when a hare jumped right over him. | 一只野兔从他头上跳了过去，他说：“我要是长大就好了！”
      "Enjoy being young," said the sunshine, but he did not listen. | 阳光说：“好好享受年少的时光吧。”可他不听。
      @ snow pine-tree sparrow sparrow
      Each winter, men came and took some trees away. | 每年冬天，都有人来把一些树运走。
      "They stand in warm rooms, covered in gold," the sparrows told him. | 麻雀告诉他：“他们站在暖和的屋子里，浑身金光闪闪。”
      "Oh, when will it be my turn?" he sighed. | 他叹着气说：“唉，什么时候才轮到我呀？”
      @ snow woodcutter pine-tree axe
      At last his turn came, and he was surprised that leaving hurt. | 终于轮到他了，他没想到离开竟会这么难过。
      @ night-cottage christmas-tree girl boy gift
      They gave him candles, sweets and a gold star. | 人们给他挂上蜡烛、糖果和一颗金星。
      Children danced around him, and a man told a story. | 孩子们围着他跳舞，有人还讲了一个故事。
      But the tree was too nervous to enjoy it. | 可枞树太紧张了，顾不上高兴。
      "Tomorrow I'll really be happy," he thought. | 他想：“明天我一定要好好快活一下。”
      @ night-cottage pine-tree mouse brown-mouse
      But next day, he was dragged up to a dark attic. | 可是第二天，他就被拖到了黑暗的阁楼上。
      Some mice came, and he told them about the forest, the birds and the hare. | 几只小老鼠来了，他给他们讲森林、小鸟和野兔。
      "How happy you were!" they said. | 他们说：“你那时多幸福啊！”
      "Was I?" said the tree. "Yes, I suppose I was." | 枞树说：“是吗？对，我想是的。”
      @ garden pine-tree tears little-boy star
      In spring, he was carried into the yard, all dry and yellow. | 春天，他被搬到院子里，已经又干又黄了。
      A boy pulled off the gold star and wore it on his coat. | 一个男孩摘下那颗金星，别在自己的衣服上。
      The tree looked at the flowers and felt the sun at last. | 枞树看着鲜花，终于感觉到了阳光。
      "I wish I had enjoyed it while I could," he said. | 他说：“那时候，我要是好好珍惜就好了。”
  - id: flying-trunk
    title: The Flying Trunk
    translation: 飞箱
    level: long
    source: Andersen, The Flying Trunk
    scenes: |
      @ village young-man chest
      A rich man's son spent all his money on silly things. | 一个富家子弟把钱全都胡乱花光了。
      He even made kites out of it! | 他甚至拿钞票糊风筝！
      At last a friend sent him an old trunk, with a note saying, "Pack up." | 最后，朋友送来一口旧箱子，还附了句话：“收拾东西吧。”
      He had nothing to pack, so he got in himself. | 他没什么可收拾的，就自己坐了进去。
      @ sky young-man surprise chest
      He pressed the lock, and the trunk flew up the chimney! | 他一按锁，箱子就从烟囱里飞了出去！
      It carried him over the clouds, all the way to Turkey. | 箱子载着他越过云层，一直飞到了土耳其。
      @ desert-town young-man tower princess
      There he flew in at the window of a princess. | 在那里，他从窗口飞进了公主的房间。
      He told her such lovely stories that she wanted to marry him. | 他讲的故事太好听了，公主想嫁给他。
      "Come to tea on Saturday, and bring a story for my parents," she said. | 她说：“星期六来喝茶吧，给我父母也带个故事来。”
      @ palace-hall young-man arab-king queen princess
      He told them about some proud matches who boasted to the pots and pans. | 他讲了一把骄傲的火柴，它们总向锅碗瓢盆吹牛。
      "See how we shine!" said the matches, and then they burned out. | 火柴说：“看我们多亮！”说完就烧光了。
      The king laughed, and the queen thought it very wise. | 国王听得哈哈大笑，王后觉得很有道理。
      "You shall marry our daughter on Monday," they said. | 他们说：“星期一你就娶我们的女儿吧。”
      @ night-sky young-man chest firecracker sparkles
      The night before the wedding, he wanted everyone to see how he could shine. | 婚礼前夜，他想让大家看看自己有多风光。
      He filled the trunk with fireworks and set them off across the sky. | 他在箱子里装满烟花，飞到天上放了起来。
      Then he hid the trunk in the woods and went to hear what people said. | 然后他把箱子藏在树林里，跑去听人们怎么夸他。
      @ forest young-man tears fire
      When he came back, there were only ashes. | 等他回来，那里只剩下一堆灰。
      One little spark had been left inside. | 原来箱子里留下了一点火星。
      @ desert-town princess tower
      The princess waited on the roof, but he could not fly to her. | 公主在屋顶上等啊等，他却再也飞不过去了。
      Now he walks the world telling stories, but none so merry as the first. | 如今他四处流浪讲故事，可再没有当初那么有趣了。
  - id: old-man-is-always-right
    title: What the Old Man Does Is Always Right
    translation: 老头子做事总不会错
    level: long
    source: Andersen, What the Old Man Does Is Always Right
    scenes: |
      @ farm old-man old-woman horse
      An old farmer and his wife had a horse that they did not need. | 一对老夫妇有一匹用不着的马。
      "Change it for something at the market," she said. "You always know best." | 老太婆说：“拿到集市上换点儿什么吧，你做事总不会错。”
      @ road old-man cow sheep goose
      On the road, he changed the horse for a cow. | 路上，他用马换了一头母牛。
      Then he changed the cow for a sheep, and the sheep for a goose. | 他又用母牛换了一只羊，用羊换了一只鹅。
      @ market old-man hen sack apple
      He changed the goose for a hen. | 他用鹅换了一只母鸡。
      Last of all, he changed the hen for a sack of rotten apples. | 最后，他用母鸡换了一袋烂苹果。
      @ cottage old-man sack merchant traveller
      At the inn, two rich men heard the story and laughed. | 在旅店里，两个有钱人听了他的事，哈哈大笑。
      "Your wife will be so angry!" they said. | 他们说：“你的老太婆非气坏不可！”
      "No, she will give me a kiss," said the old man. | 老头子说：“不，她会给我一个吻。”
      They bet him a barrel of gold and went home with him. | 他们跟他赌一桶金币，跟着他回了家。
      @ cottage old-man old-woman heart merchant
      "I changed the horse for a cow," he began. | 他开口说：“我用马换了一头母牛。”
      "Lovely, we'll have milk!" "But I changed that for a sheep." | “太好了，有牛奶喝了！”“可我又换成了羊。”
      "Even better, warm socks!" "And that for a goose, and that for a hen." | “更好，有暖袜子了！”“我又换成了鹅，再换成了母鸡。”
      "Eggs and chicks! Just what I wanted!" | “有鸡蛋，有小鸡！我正想要呢！”
      "But I changed the hen for rotten apples." | “可我把母鸡换成了烂苹果。”
      @ cottage old-woman heart old-man sack
      "Now I must kiss you!" she cried. | 她叫道：“那我非亲你一下不可！”
      "Today our mean neighbour said that she hadn't even a rotten apple to lend me." | “今天那个小气的邻居说，她连个烂苹果都没法借给我。”
      "Now I can lend her a whole sack!" | “现在我能借给她整整一袋！”
      @ farm old-man old-woman pot-of-gold merchant
      "Always going downhill, and always happy!" said the rich men. | 有钱人说：“总是越换越差，却总是高高兴兴！”
      "That is worth the money." | “这钱花得值。”
      And they paid the whole barrel of gold. | 他们真的付了满满一桶金币。
  - id: clumsy-hans
    title: Clumsy Hans
    translation: 笨汉汉斯
    level: long
    source: Andersen, Clumsy Hans
    scenes: |
      @ farm young-man goat man merchant
      A princess said that she would marry the man who could talk best. | 公主宣布，谁最会说话，她就嫁给谁。
      Two clever brothers got ready for a week. | 两个聪明的兄弟准备了整整一个星期。
      One learned the whole dictionary, and the other learned all the laws. | 一个背下了整本词典，一个背下了全部法律。
      Their father gave them fine horses, but he had none for Clumsy Hans. | 父亲给了他们两匹好马，却没有马给笨汉汉斯。
      "Then I'll ride my goat!" said Hans. | 汉斯说：“那我就骑我的山羊！”
      @ road young-man goat crow shoe
      "Look what I've found!" he shouted on the road, holding up an old crow. | 路上，他举着一只老乌鸦喊：“瞧我捡到了什么！”
      Next he found a broken wooden shoe. | 接着他捡到一只破木鞋。
      Then he filled his pockets with mud. | 然后他又装了满满两口袋泥巴。
      "Presents for the princess," he said, and his brothers laughed. | 他说：“这是给公主的礼物。”哥哥们笑坏了。
      @ palace-hall man dizzy princess
      At the palace, the stove was red hot, and writers noted down every word. | 王宫里炉子烧得通红，还有书记员记下每一句话。
      "It's very warm in here," said the first brother. | 大哥说：“这里真热。”
      "We are roasting chickens today," said the princess. | 公主说：“我们今天在烤鸡。”
      That was not in the dictionary, and he could only say, "Er." | 词典里可没有这句话，他只说得出一声：“呃。”
      The second brother did no better. | 二哥也好不到哪儿去。
      @ palace-hall young-man goat crow princess
      Then Hans rode his goat right into the room. | 这时，汉斯骑着山羊径直闯了进来。
      "Roasting chickens? Good! Can I roast my crow, too?" | “烤鸡？太好了！能把我的乌鸦也烤了吗？”
      "Have you got a pan?" she asked. | 公主问：“你有锅吗？”
      "Here it is," said Hans, and he pulled out the shoe. | “这就是。”汉斯说着，掏出了木鞋。
      "And what about the sauce?" "In my pockets!" | “那酱汁呢？”“在我口袋里！”
      @ palace-hall young-man crown princess heart
      "I like you," laughed the princess. "You always have an answer." | 公主笑道：“我喜欢你，你什么话都接得上。”
      So Clumsy Hans got a wife and a crown. | 就这样，笨汉汉斯得到了妻子和王冠。
  - id: five-peas
    title: Five Peas in a Pod
    translation: 一个豆荚里的五粒豆
    level: long
    source: Andersen, Five Peas from a Pod
    scenes: |
      @ garden pea-pod sun
      Five peas sat in a row in one pod. | 五粒豌豆并排坐在一个豆荚里。
      They were green and the pod was green, so they thought the whole world was green. | 他们是绿的，豆荚也是绿的，他们就以为全世界都是绿的。
      Then one day, pop! They rolled out into a boy's hand. | 有一天，啪！他们滚到了一个男孩的手心里。
      @ village boy pea pea pea
      He put them in his pea shooter, one by one. | 男孩把他们一粒一粒装进了豆子枪。
      "Catch me if you can!" cried the first. | 第一粒喊：“来追我呀！”
      "I'm flying to the sun!" cried the second. | 第二粒喊：“我要飞到太阳里去！”
      "We'll sleep wherever we land," said the next two. | 后面两粒说：“我们落到哪儿就在哪儿睡。”
      "What will be, will be," said the last. | 最后一粒说：“该怎么样就怎么样吧。”
      @ village pea house
      He landed in a crack under a high window, in some soft moss. | 他落进高处一扇窗户下的裂缝里，那儿长着软软的青苔。
      @ cottage little-girl bed woman
      Behind that window lived a poor woman and her daughter. | 窗户里住着一个穷苦的女人和她的女儿。
      The girl had been ill in bed for a whole year. | 小女孩已经在床上病了整整一年。
      @ cottage little-girl seedling woman
      "Mother, what is that green thing?" she asked one spring morning. | 一个春天的早晨，她问：“妈妈，那个绿色的东西是什么？”
      "It's a little pea plant! Now you have a garden to look at." | “是一棵小豌豆苗！这下你有个小花园可以看了。”
      They moved her bed close to the window. | 她们把床挪到了窗边。
      "It is growing so well," said the girl. "I think I will get well, too." | 女孩说：“它长得这么好，我想我也会好起来的。”
      @ cottage little-girl heart flower woman
      Her mother tied up a string, and the plant climbed higher every day. | 妈妈牵了一根线，豆苗一天比一天爬得高。
      On the day it flowered, the girl sat up by herself. | 它开花的那天，女孩自己坐了起来。
      @ village pigeon pea little-girl flower
      And the others? Pigeons ate three, and one grew fat in a dirty drain. | 别的豌豆呢？三粒被鸽子吃了，一粒在脏水沟里泡得胖胖的。
      "I am the greatest pea of all," he said. | 他说：“我是最了不起的豌豆。”
      But the girl stood at her window with pink cheeks, thanking her little flower. | 而女孩正站在窗前，脸蛋红扑扑的，感谢着她的小花。
  - id: shepherdess-and-sweep
    title: The Shepherdess and the Chimney Sweep
    translation: 牧羊女和扫烟囱的人
    level: long
    source: Andersen, The Shepherdess and the Chimney Sweep
    scenes: |
      @ cottage young-woman young-man old-man
      On a table stood a china shepherdess and a china chimney sweep. | 桌上站着一个瓷做的牧羊女和一个瓷做的扫烟囱的人。
      They had always stood side by side, and they loved each other. | 他们一直并肩站着，彼此相爱。
      Near them sat an old man, also made of china, who could nod his head. | 旁边坐着一个会点头的瓷老头。
      He said that he was her grandfather. | 他说自己是牧羊女的祖父。
      @ cottage young-woman tears old-man troll
      An ugly wooden man on the cupboard asked to marry her, and Grandfather nodded. | 碗柜上一个难看的木头人来求婚，祖父点了点头。
      "I won't live in that dark cupboard!" she cried. | 她哭着说：“我不要住进那个黑柜子！”
      "Take me out into the wide world," she begged the sweep. | 她求扫烟囱的人：“带我到外面的大世界去吧。”
      @ night-cottage young-woman young-man ladder
      "Are you sure?" he asked. "My way goes up the chimney." | 他问：“你想好了吗？我的路可是在烟囱里。”
      "I am sure," she said. | 她说：“想好了。”
      It was a long, black climb, but a star shone at the top. | 烟囱又长又黑，好在顶上有颗星星照着。
      @ night-sky young-woman tears young-man star
      At last they sat on the roof, with the whole town below them. | 他们终于坐在了屋顶上，整座城都在脚下。
      She had never thought that there could be so much of it. | 她从没想过世界会有这么大。
      "The world is too big!" she cried. "Please take me home." | 她哭了：“世界太大了！请带我回家吧。”
      So they climbed all the way down again. | 于是他们又一路爬了下去。
      @ night-cottage young-woman surprise young-man old-man
      Grandfather was lying on the floor in three pieces. | 祖父躺在地上，摔成了三块。
      He had tried to follow them and had fallen off the table. | 他想去追他们，结果从桌上掉了下来。
      The family mended him and put a strong pin in his neck. | 这家人把他补好，还在脖子上钉了一颗结实的钉子。
      @ cottage young-woman heart young-man old-man
      "May I have her or not?" asked the wooden man. | 木头人问：“到底把不把她嫁给我？”
      But Grandfather could not nod any more, and he was too proud to say why. | 可祖父再也不能点头了，又不好意思说出原因。
      So the two stayed side by side, and they were thankful for that pin. | 他俩就这样一直站在一起，心里很感激那颗钉子。
  - id: little-idas-flowers
    title: Little Ida's Flowers
    translation: 小意达的花儿
    level: long
    source: Andersen, Little Ida's Flowers
    scenes: |
      @ cottage little-girl wilted-flower young-man
      "My flowers were so pretty yesterday," said little Ida. "Why are they hanging their heads?" | 小意达问：“我的花昨天还那么美，今天怎么都低着头？”
      "They are tired," said the student. "They went dancing last night." | 学生说：“它们累了，昨晚去跳舞了。”
      "But flowers can't dance!" | “可是花不会跳舞呀！”
      "Oh yes, they can, when we are all asleep." | “会的，等我们都睡着了，它们就跳。”
      @ cottage little-girl doll bed wilted-flower
      Ida took her doll Sophie out of her little bed. | 意达把娃娃苏菲从小床上抱了下来。
      "You must sleep in the drawer tonight," she said. "The flowers are ill." | 她说：“今晚你睡抽屉吧，花儿们病了。”
      She covered them up and went to bed herself. | 她给花儿盖好被子，自己也去睡了。
      @ night-cottage little-girl surprise tulip music
      In the night, she heard the piano playing very softly. | 夜里，她听见轻轻的钢琴声。
      She crept to the door and looked in. | 她蹑手蹑脚地走到门边往里看。
      A yellow lily was playing, and all the flowers were dancing in the moonlight. | 一朵黄百合在弹琴，所有的花都在月光下跳舞。
      Her own flowers jumped out of bed and joined them. | 她的那些花也跳下床，加入了舞会。
      @ night-cottage doll rose tulip hyacinth
      Two roses came in wearing crowns, with a band blowing pea pods behind them. | 两朵戴王冠的玫瑰走了进来，后面跟着吹豆荚的乐队。
      Sophie sat on the drawer, cross because nobody asked her to dance. | 苏菲坐在抽屉上生闷气，因为没人请她跳舞。
      Then Ida's flowers thanked her for the bed and led her to the middle. | 这时，意达的花儿来谢她让出小床，把她领到了舞池中央。
      @ night-cottage doll heart flower
      "You may keep my bed," said Sophie. | 苏菲说：“我的床你们留着睡吧。”
      "Thank you, but we cannot stay long," they said. | 花儿说：“谢谢，可我们待不了多久了。”
      "Ask Ida to put us in the garden, and we'll come back next summer." | “请意达把我们埋在花园里，明年夏天我们还会回来。”
      @ garden little-girl box boy
      In the morning, the flowers were quite dry, and Sophie said nothing at all. | 早上，花儿全枯了，苏菲却一句话也不说。
      But Ida remembered. | 可意达记得。
      She laid them in a pretty box, dug a little hole, and waited for summer. | 她把花放进漂亮的盒子，挖了个小坑埋好，等着夏天到来。
  - id: goblin-and-grocer
    title: The Goblin and the Grocer
    translation: 小精灵和杂货商
    level: long
    source: Andersen, The Goblin and the Grocer
    scenes: |
      @ workshop elf porridge merchant
      A goblin lived in a grocer's shop. | 杂货铺里住着一个小精灵。
      He stayed because every Christmas he got porridge with a big piece of butter. | 他住在这儿，是因为每年圣诞节都有一碗加了大块黄油的粥。
      Up in the attic lived a student who had nothing at all. | 阁楼上住着一个一无所有的学生。
      @ workshop young-man cheese book merchant
      One evening, the student came down to buy some cheese. | 一天晚上，学生下楼来买奶酪。
      It was wrapped in a page from an old book of poems. | 包奶酪的纸是从一本旧诗集上撕下来的。
      "Give me the book instead," he said. "I can eat plain bread." | 他说：“把奶酪换成这本书吧，我光吃面包就行。”
      "You are a good man, but you know no more about poems than that barrel." | “您是个好人，可您对诗懂得不比那只木桶多。”
      @ night-cottage elf anger door
      The goblin thought that this was rude, and he crept upstairs to tell him so. | 小精灵觉得这话太无礼，就溜上楼去找他理论。
      But first he looked through the keyhole. | 不过，他先从锁孔往里瞧了瞧。
      @ night-cottage elf surprise book young-man
      A tree of light was growing out of the book! | 书里竟长出了一棵光芒四射的大树！
      Every fruit was a star, and every leaf was singing. | 每个果子都是星星，每片叶子都在歌唱。
      "I must live with the student," he thought. | 他想：“我得搬来跟学生住。”
      Then he sighed. "But the student has no porridge." | 可他又叹了口气：“学生没有粥呀。”
      So he stayed below, and went up every night to look. | 他只好留在楼下，每晚上去偷看。
      @ night-village elf fire merchant surprise
      One night, someone shouted, "Fire!" | 一天夜里，有人大喊：“着火啦！”
      Everyone ran to save the thing that they loved best. | 人人都跑去抢救自己最心爱的东西。
      The goblin raced upstairs, put the book in his red cap, and climbed onto the roof. | 小精灵冲上楼，把书塞进红帽子，爬上了屋顶。
      Now he knew where his heart was. | 这下他知道自己的心在哪儿了。
      @ cottage elf book porridge
      But the fire was only across the street, and soon it was out. | 不过，着火的只是街对面，很快就扑灭了。
      "I'll share myself between them," he decided. "I can't give up the porridge." | 他拿定主意：“我两边都待吧，粥可不能不要。”
